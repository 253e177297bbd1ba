export interface EncoderTask {
  /** The path of a file, or its content. */
  source: string | Buffer;
  isPrivate: boolean;
}

export interface EncodedImage {
  full: Buffer;
  /** Private pictures never appear on cards. */
  card: Buffer | null;
  fingerprint: string;
}

export type EncoderOutcome = EncodedImage | { problem: string };

/** Outcomes can overtake each other, so each carries its task's number. */
export type Numbered<Message> = [number, Message];
