import axios, { AxiosError, type AxiosAdapter } from 'axios';

/** The calls whose timeout runs out at once, so that no test waits for it. Emptied before each test. */
export const timingOut = new Set<string>();

const send = axios.getAdapter('http');
const sent: Promise<unknown>[] = [];

export const adapter: AxiosAdapter = (call) => {
  if (timingOut.has(call.url ?? '') && call.timeout === 15_000)
    return Promise.reject(new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, call));
  const reply = send(call);
  sent.push(reply);
  return reply;
};

/** An unmounted app, unlike a killed one, still saves the replies that reach it. This waits for the last of them. */
export async function callsEnded() {
  do {
    await Promise.allSettled(sent.splice(0));
    await new Promise((resolve) => setTimeout(resolve));
  } while (sent.length > 0);
}
