import type { Context } from '../context';

/** Work that follows from stored state and the time, so it catches up after downtime. */
export interface Job {
  name: string;
  /**
   * Does one small batch, inside a transaction, and tells whether more is waiting.
   * Other processes may run the same job at the same moment.
   */
  runBatch(ctx: Context): Promise<boolean>;
}
