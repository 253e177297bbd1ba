import { fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { extname } from 'node:path';
import type { EncoderOutcome, EncoderTask, Numbered } from './encoderMessages';

const IDLE_MS = 30_000;
const PRIORITY_STEPS_DOWN = 5;

/** `.js` in the built server, where the program lies beside the bundle. */
const EXTENSION = extname(import.meta.url);

interface Waiter {
  resolve: (outcome: EncoderOutcome) => void;
  reject: (error: Error) => void;
}

function startEncoder() {
  const child = fork(new URL(`encoderProcess${EXTENSION}`, import.meta.url), {
    execArgv: EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    // Without these, glibc keeps most of what the decoders free.
    env: { ...process.env, MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: String(1024 * 1024) },
    serialization: 'advanced',
  });
  if (child.pid)
    setPriority(child.pid, Math.min(getPriority() + PRIORITY_STEPS_DOWN, constants.priority.PRIORITY_LOW));
  const waiters = new Map<number, Waiter>();
  let lastNumber = 0;
  const idle = setTimeout(() => waiters.size === 0 && child.connected && child.disconnect(), IDLE_MS).unref();
  const failAll = (error: Error) => waiters.forEach(({ reject }) => reject(error));

  child.on('message', ([number, outcome]: Numbered<EncoderOutcome>) => {
    waiters.get(number)?.resolve(outcome);
    waiters.delete(number);
    idle.refresh();
    // An idle encoder must not keep a command from ending.
    if (waiters.size === 0) child.channel?.unref();
  });
  child.on('error', failAll).on('disconnect', () => failAll(new Error('The picture encoder stopped.')));
  child.unref();

  return {
    isRunning: () => child.connected,
    ask: (task: EncoderTask) =>
      new Promise<EncoderOutcome>((resolve, reject) => {
        waiters.set(++lastNumber, { resolve, reject });
        child.channel?.ref();
        child.send([lastNumber, task] satisfies Numbered<EncoderTask>);
      }),
  };
}

let encoder: ReturnType<typeof startEncoder> | undefined;

/**
 * Decoding one large picture can take hundreds of megabytes, which a process seldom gives back. So it is
 * done in another, which yields the processor to searches, ends when idle and can crash alone.
 */
export function askEncoder(task: EncoderTask) {
  if (!encoder?.isRunning()) encoder = startEncoder();
  return encoder.ask(task);
}
