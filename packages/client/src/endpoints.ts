import { fillPath, type ReplyOf, type RequestOf, type Route } from '@pg-booking/shared/contract';
import type { Page } from '@pg-booking/shared/schemas/fields';
import type { EndpointBuilder } from '@reduxjs/toolkit/query';
import type { ApiBaseQuery } from './baseQuery';
import type { HttpCall } from './http';

/** A browser's file, or a phone's description of one. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

type Request<R extends Route> = RequestOf<R, UploadFile>;

/** A hook's argument, which can be left out when the route needs nothing. */
export type ArgOf<R extends Route> =
  unknown extends Request<R> ? void : object extends Request<R> ? Request<R> | void : Request<R>;

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  file?: UploadFile;
  idempotencyKey?: string;
}

function formWith(file: UploadFile) {
  const form = new FormData();
  form.append('file', file as Blob);
  return form;
}

export function callOf<R extends Route>(route: R, request: ArgOf<R>): HttpCall {
  const { params, query, body, file, idempotencyKey } = (request ?? {}) as RequestParts;
  return {
    method: route.method,
    url: fillPath(route.path, params),
    params: query,
    data: file ? formWith(file) : (body ?? (route.method === 'GET' ? undefined : {})),
    headers: {
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      ...(file && { 'Content-Type': 'multipart/form-data' }),
    },
  };
}

type Builder<Tag extends string> = EndpointBuilder<ApiBaseQuery, Tag, 'api'>;

export const query = <R extends Route, Tag extends string>(
  build: Builder<Tag>,
  route: R,
  providesTags: NoInfer<Tag>[] = [],
) =>
  build.query<ReplyOf<R>, ArgOf<R>>({ query: (request: ArgOf<R>) => callOf(route, request), providesTags });

export const mutation = <R extends Route, Tag extends string>(
  build: Builder<Tag>,
  route: R,
  invalidatesTags: NoInfer<Tag>[] = [],
) =>
  build.mutation<ReplyOf<R>, ArgOf<R>>({
    query: (request: ArgOf<R>) => callOf(route, request),
    invalidatesTags,
  });

/** A list that grows by following `nextCursor`. */
export const pagedQuery = <R extends Route, Tag extends string>(
  build: Builder<Tag>,
  route: R,
  providesTags: NoInfer<Tag>[] = [],
) =>
  build.infiniteQuery<ReplyOf<R>, ArgOf<R>, string>({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (last) => (last as Page<unknown>).nextCursor,
    },
    query: ({ queryArg, pageParam }: { queryArg: ArgOf<R>; pageParam: string }) => {
      const call = callOf(route, queryArg);
      return { ...call, params: { ...call.params, cursor: pageParam || undefined } };
    },
    providesTags,
  });

export const itemsOf = <Item>(data: { pages: { items: Item[] }[] } | undefined) =>
  data?.pages.flatMap((page) => page.items) ?? [];
