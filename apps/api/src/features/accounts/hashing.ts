import { hash, verify } from '@node-rs/argon2';
import { tryAgainLater } from './phoneLimits';

/** A few seconds of work, well inside the app's timeout. */
export const MAX_HASHES_WAITING = 256;
const BUSY_SECONDS = 5;

let last: Promise<unknown> = Promise.resolve();
let waiting = 0;

/**
 * Argon2 is slow by design and shares Node's four worker threads with compression and file reads.
 * Taking turns leaves the other threads and cores to them, whatever the number of sign-ins.
 */
function inTurn<T>(work: () => Promise<T>) {
  if (waiting >= MAX_HASHES_WAITING) throw tryAgainLater('Many people are signing in.', BUSY_SECONDS);
  waiting++;
  const result = last.then(work).finally(() => waiting--);
  last = result.catch(() => {});
  return result;
}

// Keyboards differ in how they compose the same accented letter.
const composed = (password: string) => password.normalize('NFC');

/** Call it outside a transaction, so that no connection is held while it waits for its turn. */
export const hashPassword = async (password: string) => inTurn(() => hash(composed(password)));

export const isPasswordOf = async (passwordHash: string, password: string) =>
  inTurn(() => verify(passwordHash, composed(password)));
