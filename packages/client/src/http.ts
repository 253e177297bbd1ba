import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { toApiError, UNREACHABLE, type ApiError } from './errors';

export const TIMEOUT_MS = 15_000;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  get(): Tokens | null;
  /** Called with new tokens after a refresh, and with null once the server has ended the sign-in. */
  set(tokens: Tokens | null): void | Promise<void>;
}

export type HttpCall = Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'responseType' | 'timeout' | 'signal' | 'onUploadProgress'
> & {
  /** Under `/api`. */
  url: string;
  headers?: Record<string, string>;
};

export interface Outcome {
  call: HttpCall;
  error?: ApiError;
  serverTime?: string;
}

interface HttpOptions {
  /** The server's address without `/api`; empty for the page's own. */
  origin: string;
  tokens: TokenStore;
}

/** The one HTTP client: it signs calls, renews an expired token, and rejects only with an `ApiError`. */
export function createHttp({ origin, tokens }: HttpOptions) {
  const client = axios.create({
    baseURL: `${origin}/api`,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const listeners = new Set<(outcome: Outcome) => void>();
  let refreshing: Promise<void> | undefined;

  async function refresh({ refreshToken }: Tokens) {
    const renewed = await client.post<Tokens>('/auth/refresh', { refreshToken }).then(
      ({ data }) => ({ accessToken: data.accessToken, refreshToken: data.refreshToken }),
      (error: unknown) => {
        // Only the server's refusal ends a sign-in; a lost connection does not.
        const { httpStatus } = toApiError(error);
        if (httpStatus === 401) return null;
        throw httpStatus === 0 ? UNREACHABLE : error;
      },
    );
    // The user may have signed out meanwhile.
    if (tokens.get()?.refreshToken === refreshToken) await tokens.set(renewed);
  }

  const sendAs = <Body>(signedIn: Tokens | null, call: HttpCall) =>
    client.request<Body>({
      ...call,
      headers: { ...call.headers, ...(signedIn && { Authorization: `Bearer ${signedIn.accessToken}` }) },
    });

  async function sendRenewing<Body>(call: HttpCall) {
    const used = tokens.get();
    try {
      return await sendAs<Body>(used, call);
    } catch (error) {
      const { httpStatus, code } = toApiError(error);
      if (!used || httpStatus !== 401 || code === 'wrong_credentials') throw error;
      // A refresh token works once, so calls that expire together share one refresh.
      if (tokens.get()?.accessToken === used.accessToken) {
        await (refreshing ??= refresh(used).finally(() => (refreshing = undefined)));
      }
      return sendAs<Body>(tokens.get(), call);
    }
  }

  function announce(call: HttpCall, response?: AxiosResponse, error?: ApiError) {
    const serverTime: string | undefined = response?.headers['x-server-time'];
    listeners.forEach((listener) => listener({ call, error, serverTime }));
  }

  return {
    async send<Body = unknown>(call: HttpCall) {
      try {
        const response = await sendRenewing<Body>(call);
        announce(call, response);
        return response.data;
      } catch (cause) {
        const error = toApiError(cause);
        if (!axios.isCancel(cause))
          announce(call, axios.isAxiosError(cause) ? cause.response : undefined, error);
        throw error;
      }
    },
    /** Hears how every call ends. Returns the way to stop. */
    onOutcome(listener: (outcome: Outcome) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type Http = ReturnType<typeof createHttp>;
