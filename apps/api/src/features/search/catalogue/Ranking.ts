import { firstNot, type Place } from './page';

interface Ids {
  idOf(slot: number): string;
  newestFirst(): readonly number[];
}

/** The slots in order of a key, lowest first, and the newest first on a tie. */
export class Ranking {
  readonly keys: number[] = [];
  private sortedSlots: number[] | undefined;
  private knownRanks: Int32Array | undefined;

  constructor(private readonly ids: Ids) {}

  set(slot: number, key: number) {
    const { sortedSlots: slots, keys } = this;
    if (keys[slot] === key) return;
    if (slots && slot < keys.length) slots.splice(slots.indexOf(slot), 1);
    keys[slot] = key;
    slots?.splice(this.rankAfter({ key, id: this.ids.idOf(slot) }), 0, slot);
    this.knownRanks = undefined;
  }

  /** The slot at each rank. The one full sort waits for the first reader. */
  slots(): readonly number[] {
    return (this.sortedSlots ??= this.ids.newestFirst().toSorted((a, b) => this.keys[a]! - this.keys[b]!));
  }

  /** The rank of each slot. */
  ranks() {
    if (this.knownRanks) return this.knownRanks;
    const ranks = new Int32Array(this.keys.length);
    this.slots().forEach((slot, rank) => (ranks[slot] = rank));
    return (this.knownRanks = ranks);
  }

  rankAfter({ key, id }: Place) {
    const { keys, ids } = this;
    return firstNot(this.slots(), (slot) => (keys[slot] === key ? ids.idOf(slot) >= id : keys[slot]! < key));
  }
}
