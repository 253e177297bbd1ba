/** The slots in order of a key, lowest first, and the newest first on a tie. */
export class Ranking {
  readonly keys: number[] = [];
  private readonly slots: number[] = [];
  private isSorted = true;

  constructor(private readonly ids: readonly string[]) {}

  set(slot: number, key: number) {
    if (this.keys[slot] === key) return;
    if (slot === this.slots.length) this.slots.push(slot);
    this.keys[slot] = key;
    this.isSorted = false;
  }

  readonly compare = (a: number, b: number) =>
    this.keys[a]! - this.keys[b]! || (this.ids[a]! < this.ids[b]! ? 1 : -1);

  /** Sorting waits for a reader, and is quick, since few will have moved. */
  sorted(): readonly number[] {
    if (!this.isSorted) this.slots.sort(this.compare);
    this.isSorted = true;
    return this.slots;
  }
}
