import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

/** Node's arguments for running `pg-booking` from the source. */
export const FROM_SOURCE = ['--import', 'tsx', 'apps/api/src/cli/main.ts'];

const PATIENCE_MS = 110_000;

/** Starts a server as its own Node process, and waits for it to print its address. */
export async function startProcess(args: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  child.stdout.on('data', (text) => (output += text));

  /** The first group of the latest match, once there is one. */
  async function printed(pattern: RegExp) {
    const deadline = Date.now() + PATIENCE_MS;
    while (child.exitCode === null && child.signalCode === null && Date.now() < deadline) {
      const found = [...output.matchAll(new RegExp(pattern, 'g'))].at(-1)?.[1];
      if (found) return found;
      await setTimeout(50);
    }
    child.kill('SIGKILL');
    throw new Error(`The server never printed ${pattern}:\n${output}`);
  }

  return {
    url: await printed(/API: +(\S+)\/api/),
    pid: child.pid,
    printed,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}
