import type { Instant } from '@pg-booking/shared/rules/dates';

/** What the app's calls meet: `losing` saves the request and then drops the reply. */
export type Network = 'normal' | 'offline' | 'badGateway' | 'slow' | 'failing' | 'losing';

export interface Call {
  method: string;
  /** Under `/api`, with its query string. */
  path: string;
  headers?: Record<string, string>;
  /** Sent as JSON; a string is sent as it is. */
  body?: unknown;
  file?: { name: string; base64: string };
}

export interface Reply<Body = unknown> {
  status: number;
  headers: Record<string, string>;
  body: Body;
}

/** A test's handle on a server. Plain values go in and out, so it also works from another process. */
export interface Control {
  /** Calls the API directly, whatever the network switch says. */
  call(call: Call): Promise<Reply>;
  now(): Promise<Instant>;
  setTime(now: Instant): Promise<void>;
  runJobs(): Promise<void>;
  /** The last code sent to this `+91…` number. */
  codeFor(phone: string): Promise<string | undefined>;
  createOperator(phone: string, password: string): Promise<unknown>;
  setNetwork(network: Network, delayMs?: number): Promise<void>;
  /** A JPEG in base64, different for each seed. */
  drawPhoto(seed: number): Promise<string>;
}
