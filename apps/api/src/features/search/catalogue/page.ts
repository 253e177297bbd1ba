/** A place in an order. Lower keys come first, and ids break ties. */
export interface Place {
  key: number;
  id: string;
}

export interface Found extends Place {
  slot: number;
}

/** Which part of an order is wanted. */
export interface Window {
  /** The last PG already sent. */
  after?: Place;
  count: number;
}

/** A binary search, in a list whose earlier items all come first. */
export function firstNot<Item>(items: readonly Item[], isEarlier: (item: Item) => boolean) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isEarlier(items[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Keeps the first PGs that pass, of those offered to it in any order. Most are turned away by their key alone. */
export class PageFiller {
  readonly found: Found[] = [];
  private readonly lowestKey: number;
  private highestKey = Number.MAX_VALUE;

  constructor(
    private readonly ids: readonly string[],
    private readonly passes: (slot: number) => boolean,
    private readonly window: Window,
    private readonly ties: 'oldestFirst' | 'newestFirst',
  ) {
    this.lowestKey = window.after?.key ?? -Infinity;
  }

  get isFull() {
    return this.found.length === this.window.count;
  }

  /** Never an infinite key. */
  couldTake(key: number) {
    return key <= this.highestKey;
  }

  offer(slot: number, key: number) {
    if (this.couldTake(key) && key >= this.lowestKey) this.place({ slot, key, id: this.ids[slot]! });
  }

  private place(pg: Found) {
    const { found, window } = this;
    if (window.after && !this.isBefore(window.after, pg)) return;
    const at = firstNot(found, (other) => this.isBefore(other, pg));
    if (at === window.count || !this.passes(pg.slot)) return;
    if (this.isFull) found.pop();
    found.splice(at, 0, pg);
    if (this.isFull) this.highestKey = found.at(-1)!.key;
  }

  private isBefore(a: Place, b: Place) {
    if (a.key !== b.key) return a.key < b.key;
    return this.ties === 'oldestFirst' ? a.id < b.id : a.id > b.id;
  }
}
