import type { ErrorCode, ErrorDetails } from '@pg-booking/shared/errors';
import { isAxiosError } from 'axios';

/** Why a call failed. The message is fit to show; `httpStatus` is 0 when no answer came. */
export interface ApiError extends ErrorDetails {
  code: ErrorCode | 'unreachable' | 'timed_out';
  message: string;
  httpStatus: number;
}

const UNEXPECTED = 'Something went wrong. Please try again.';

/** How a proxy says that the server behind it is down. */
const PROXY_FAILURES = [502, 503, 504];

export const UNREACHABLE: ApiError = {
  code: 'unreachable',
  message: 'We cannot reach the server. Check your connection and try again.',
  httpStatus: 0,
};

const hasCodeAndMessage = (value: unknown): value is Omit<ApiError, 'httpStatus'> =>
  typeof value === 'object' && value !== null && 'code' in value && 'message' in value;

export const isApiError = (error: unknown): error is ApiError =>
  hasCodeAndMessage(error) && 'httpStatus' in error;

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) return error;
  if (!isAxiosError(error)) return { code: 'internal', message: UNEXPECTED, httpStatus: 0 };
  if (error.response) {
    const { data, status: httpStatus } = error.response;
    if (hasCodeAndMessage(data)) return { ...data, httpStatus };
    return PROXY_FAILURES.includes(httpStatus)
      ? UNREACHABLE
      : { code: 'internal', message: UNEXPECTED, httpStatus };
  }
  return error.code === 'ETIMEDOUT'
    ? { code: 'timed_out', message: 'The server took too long to answer. Please try again.', httpStatus: 0 }
    : UNREACHABLE;
}

export const messageOf = (error: unknown) => toApiError(error).message;
