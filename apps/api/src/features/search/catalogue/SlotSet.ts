import { FAN_OUT } from './Positions';

const SLOTS_PER_PAIR = 2 * FAN_OUT;

/** A bit for each slot, in a word for each block. Sets are combined by pairs of words, which is twice as quick. */
export class SlotSet {
  pairs = new BigInt64Array();
  words = new Int32Array();
  /** No slot lies outside these pairs. A city's slots are close together, so a search in one reads little else. */
  start = Infinity;
  end = 0;

  constructor(slots: number[] = []) {
    for (const slot of slots) this.add(slot);
  }

  has(slot: number) {
    return slot >> 5 < this.words.length && (this.words[slot >> 5]! & (1 << slot)) !== 0;
  }

  add(slot: number) {
    const pair = Math.floor(slot / SLOTS_PER_PAIR);
    this.cover(pair, pair + 1);
    this.words[slot >> 5]! |= 1 << slot;
  }

  remove(slot: number) {
    this.words[slot >> 5]! &= ~(1 << slot);
  }

  clear() {
    this.words.fill(0, 2 * this.start, 2 * this.end);
    [this.start, this.end] = [Infinity, 0];
    return this;
  }

  /** Takes in the other's slots, as far as they lie in the range of `within`. */
  addAll(other: SlotSet, { start, end } = other) {
    const { pairs } = other;
    const [from, to] = [Math.max(start, other.start), Math.min(end, other.end)];
    if (from >= to) return this;
    const own = this.cover(from, to);
    for (let at = from | 0; at < to; at++) own[at]! |= pairs[at]!;
    return this;
  }

  keepOnly({ pairs }: SlotSet) {
    const own = this.pairs;
    let end = Math.min(this.end, pairs.length) | 0;
    let start = Math.min(this.start, end) | 0;
    for (let at = start; at < end; at++) own[at]! &= pairs[at]!;
    own.fill(0n, end, this.end);
    while (start < end && own[start] === 0n) start++;
    while (start < end && own[end - 1] === 0n) end--;
    [this.start, this.end] = [start, end];
    return this;
  }

  eachIn(block: number, visit: (slot: number) => unknown) {
    for (let bits = this.words[block]!; bits !== 0; bits &= bits - 1)
      visit((block + 1) * FAN_OUT - 1 - Math.clz32(bits & -bits));
  }

  /** Stops soon after `enough`. */
  list(enough = Infinity) {
    const { words, end } = this;
    const slots: number[] = [];
    const keep = (slot: number) => slots.push(slot);
    for (let block = (2 * Math.min(this.start, end)) | 0; block < 2 * end && slots.length < enough; block++)
      if (words[block] !== 0) this.eachIn(block, keep);
    return slots;
  }

  private cover(start: number, end: number) {
    this.start = Math.min(this.start, start);
    this.end = Math.max(this.end, end);
    if (end <= this.pairs.length) return this.pairs;
    const grown = new BigInt64Array(Math.ceil(end * 1.1));
    grown.set(this.pairs);
    this.words = new Int32Array(grown.buffer);
    return (this.pairs = grown);
  }
}
