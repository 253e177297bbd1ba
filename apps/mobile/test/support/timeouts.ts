import axios, { AxiosError, type AxiosAdapter } from 'axios';

/** The calls whose timeout runs out at once, so that no test waits for it. Emptied before each test. */
export const timingOut = new Set<string>();

const send = axios.getAdapter('http');

export const adapter: AxiosAdapter = (call) =>
  timingOut.has(call.url ?? '') && call.timeout === 15_000
    ? Promise.reject(new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, call))
    : send(call);
