/** A list of whole numbers for each slot, end to end in one array: a third of the memory of JavaScript arrays. */
export class PackedLists {
  numbers = new Int32Array();
  readonly starts: number[] = [];
  readonly ends: number[] = [];
  private used = 0;

  set(slot: number, list: ArrayLike<number>) {
    if (this.used + list.length > this.numbers.length) this.repack(list.length);
    this.numbers.set(list, this.used);
    this.starts[slot] = this.used;
    this.used += list.length;
    this.ends[slot] = this.used;
  }

  /** Moves to a new array with room to spare, leaving behind the lists that were replaced. */
  private repack(extra: number) {
    const { numbers, starts, ends } = this;
    const needed = starts.reduce((total, start, slot) => total + ends[slot]! - start, extra);
    this.numbers = new Int32Array(Math.ceil(needed * 1.2));
    this.used = 0;
    starts.forEach((start, slot) => this.set(slot, numbers.subarray(start, ends[slot])));
  }
}
