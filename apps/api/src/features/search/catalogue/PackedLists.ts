const SPARE_ROOM = 1.25;

/** A list of whole numbers for each slot, end to end in one array: a third of the memory of JavaScript arrays. */
export class PackedLists {
  private numbers = new Int32Array();
  private used = 0;
  private readonly starts: number[] = [];
  private readonly lengths: number[] = [];

  get(slot: number) {
    const start = this.starts[slot]!;
    return this.numbers.subarray(start, start + this.lengths[slot]!);
  }

  set(slot: number, list: ArrayLike<number>) {
    if (this.used + list.length > this.numbers.length) this.repack(list.length);
    this.numbers.set(list, this.used);
    this.starts[slot] = this.used;
    this.lengths[slot] = list.length;
    this.used += list.length;
  }

  /** Moves to a new array, leaving behind the lists that were replaced. */
  private repack(extra: number) {
    const needed = this.lengths.reduce((total, length) => total + length, extra);
    const packed = new Int32Array(Math.ceil(needed * SPARE_ROOM));
    this.used = 0;
    this.lengths.forEach((length, slot) => {
      packed.set(this.get(slot), this.used);
      this.starts[slot] = this.used;
      this.used += length;
    });
    this.numbers = packed;
  }
}
