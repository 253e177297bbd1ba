import { setTimeout } from 'node:timers/promises';
import { contextOf, inTransaction, type Services } from '../context';
import { tidyEmbedded } from '../db/upkeep';
import { jobs } from './runner';

const EVERY_MS = 60_000;

/** Runs every job now and each minute. Returns how to stop, which waits for the batch under way. */
export function scheduleJobs(services: Services, { embedded }: { embedded: boolean }) {
  const stopper = new AbortController();
  const { signal } = stopper;
  const pause = (ms: number) => setTimeout(ms, undefined, { signal }).catch(() => {});
  const logFailure = (job: string) => (err: unknown) => services.log.error({ err, job }, 'job failed');

  async function run() {
    while (!signal.aborted) {
      for (const job of jobs) {
        let more = true;
        while (more && !signal.aborted) {
          const started = performance.now();
          more = Boolean(await inTransaction(contextOf(services), job.runBatch).catch(logFailure(job.name)));
          // A backlog takes at most half of the database's time from people.
          if (more) await pause(performance.now() - started);
        }
      }
      if (embedded) await tidyEmbedded(services.db).catch(logFailure('vacuum'));
      await pause(EVERY_MS);
    }
  }

  const running = run();
  return () => {
    stopper.abort();
    return running;
  };
}
