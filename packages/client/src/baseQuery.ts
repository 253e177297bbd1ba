import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { toApiError, type ApiError } from './errors';
import type { Http, HttpCall } from './http';

export type ApiBaseQuery = BaseQueryFn<HttpCall, unknown, ApiError>;

export const createBaseQuery =
  (http: Http): ApiBaseQuery =>
  (call) =>
    http.send(call).then(
      (data) => ({ data }),
      (error: unknown) => ({ error: toApiError(error) }),
    );
