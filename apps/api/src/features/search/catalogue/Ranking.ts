import { firstNot } from './page';

/** The slots in order of a key, lowest first, and the newest first on a tie. */
export class Ranking {
  readonly keys: number[] = [];
  private slots: number[] | undefined;
  private ranks: Int32Array | undefined;

  constructor(private readonly ids: readonly string[]) {}

  set(slot: number, key: number) {
    const { slots, keys } = this;
    if (keys[slot] === key) return;
    if (slots && slot < keys.length) slots.splice(slots.indexOf(slot), 1);
    keys[slot] = key;
    slots?.splice(
      firstNot(slots, (other) => this.compare(other, slot) < 0),
      0,
      slot,
    );
    this.ranks = undefined;
  }

  /** The slot at each rank, and the rank of each slot. The one full sort waits for the first reader. */
  order(): { slots: readonly number[]; ranks: Int32Array } {
    const slots = (this.slots ??= this.keys.map((_, slot) => slot).sort(this.compare));
    if (!this.ranks) {
      const ranks = (this.ranks = new Int32Array(slots.length));
      slots.forEach((slot, rank) => (ranks[slot] = rank));
    }
    return { slots, ranks: this.ranks };
  }

  private readonly compare = (a: number, b: number) =>
    this.keys[a]! - this.keys[b]! || (this.ids[a]! < this.ids[b]! ? 1 : -1);
}
