/** The parts of a record, in the order in which they are stored. Lists of numbers come first, and so start on a word. */
export const [PRICES, RUNS, NAME_KEY, PIN, PHOTO, PARTS] = [0, 1, 2, 3, 4, 5];

type Parts = [prices: number[], runs: number[], nameKey: Buffer, pin: Buffer, photo: Buffer];

const WORD = Int32Array.BYTES_PER_ELEMENT;

/**
 * What is each slot's own, in one buffer: a word for where each part ends, then the parts. That is smaller than
 * strings and arrays, and a card is read from one place in memory and not from a dozen.
 */
export class Records {
  words = new Int32Array();
  bytes = Buffer.alloc(0);
  private readonly firstWords: number[] = [];
  private usedWords = 0;

  set(slot: number, parts: Parts) {
    let size = PARTS * WORD;
    const ends = parts.map((part) => (size += part.length * (Array.isArray(part) ? WORD : 1)));
    const first = this.place(slot, Math.ceil(size / WORD));
    this.words.set(ends, first);
    parts.forEach((part, at) => {
      if (Array.isArray(part)) this.words.set(part, this.firstWordOf(slot, at));
      else this.bytes.set(part, this.firstByteOf(slot, at));
    });
  }

  /** A part ends where the next one starts. */
  firstByteOf(slot: number, part: number) {
    const first = this.firstWords[slot]!;
    return first * WORD + (part === 0 ? PARTS * WORD : this.words[first + part - 1]!);
  }

  firstWordOf(slot: number, part: number) {
    return Math.ceil(this.firstByteOf(slot, part) / WORD);
  }

  textOf(slot: number, part: number, encoding: BufferEncoding) {
    return this.bytes.toString(encoding, this.firstByteOf(slot, part), this.firstByteOf(slot, part + 1));
  }

  private place(slot: number, wordCount: number) {
    if (this.usedWords + wordCount > this.words.length) this.repack(wordCount);
    this.usedWords += wordCount;
    return (this.firstWords[slot] = this.usedWords - wordCount);
  }

  /** Moves to a new buffer with room to spare, leaving behind the records that were replaced. */
  private repack(extraWords: number) {
    const { words, firstWords } = this;
    const sizes = firstWords.map((first, slot) => this.firstWordOf(slot, PARTS) - first);
    this.words = new Int32Array(Math.ceil(sizes.reduce((total, size) => total + size, extraWords) * 1.2));
    this.bytes = Buffer.from(this.words.buffer);
    this.usedWords = 0;
    firstWords.forEach((first, slot) =>
      this.words.set(words.subarray(first, first + sizes[slot]!), this.place(slot, sizes[slot]!)),
    );
  }
}
