/** The slots in order of a number, lowest first. It sorts when next read, which is quick as few have moved. */
export class Ranking {
  readonly keys: number[] = [];
  private readonly slots: number[] = [];
  private isSorted = true;

  constructor(private readonly breakTie: (a: number, b: number) => number) {}

  set(slot: number, key: number) {
    if (this.keys[slot] === key) return;
    if (slot === this.slots.length) this.slots.push(slot);
    this.keys[slot] = key;
    this.isSorted = false;
  }

  sorted(): readonly number[] {
    const { keys, slots, breakTie } = this;
    if (!this.isSorted) slots.sort((a, b) => keys[a]! - keys[b]! || breakTie(a, b));
    this.isSorted = true;
    return slots;
  }
}

/** The first place in a sorted list whose item does not come before the one sought. */
export function placeIn<Item>(sorted: readonly Item[], comesBefore: (item: Item) => boolean) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (comesBefore(sorted[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}
