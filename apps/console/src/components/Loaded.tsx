import { itemsOf, messageOf } from '@pg-booking/client';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Tinted';

interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** A failed reload shows above what was loaded before, so that old data never passes for current. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}) {
  const { currentData, error, isFetching, refetch } = query;
  const hasFailed = error !== undefined && !isFetching;
  return (
    <>
      {hasFailed && (
        <Notice tone="danger">
          <div className="row justify-between">
            {messageOf(error)}
            <Button onClick={() => refetch()}>Retry</Button>
          </div>
        </Notice>
      )}
      {currentData !== undefined
        ? children(currentData)
        : !hasFailed && (
            <p role="status" className="note">
              Loading…
            </p>
          )}
    </>
  );
}

interface PagedProps<Item> {
  query: Query<{ pages: { items: Item[] }[] }> & { hasNextPage: boolean; fetchNextPage: () => unknown };
  empty: string;
  children: (items: Item[]) => ReactNode;
}

export function Paged<Item>({ query, empty, children }: PagedProps<Item>) {
  return (
    <Loaded query={query}>
      {(data) =>
        itemsOf(data).length === 0 ? (
          <p className="rounded-2xl border border-dashed border-line-handle p-10 text-center text-muted">
            {empty}
          </p>
        ) : (
          <div className="flex flex-col gap-4">
            {children(itemsOf(data))}
            {query.hasNextPage && (
              <Button disabled={query.isFetching} onClick={() => query.fetchNextPage()}>
                Show more
              </Button>
            )}
          </div>
        )
      }
    </Loaded>
  );
}
