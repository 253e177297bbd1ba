import { setImmediate } from 'node:timers/promises';
import type { Db } from './database';

function oneAtATime<Key, Result>(readAll: (keys: Key[]) => Promise<Result>) {
  let latest: Promise<unknown> = Promise.resolve();
  let next: { keys: Key[]; result: Promise<Result> } | undefined;

  async function readAfter(earlier: Promise<unknown>, keys: Key[]) {
    await earlier;
    // Lets the requests that have already arrived join in.
    await setImmediate();
    next = undefined;
    return readAll(keys);
  }

  return (key: Key) => {
    if (!next) {
      const keys: Key[] = [];
      next = { keys, result: readAfter(latest, keys) };
      latest = next.result.catch(() => {});
    }
    next.keys.push(key);
    return next.result;
  };
}

/**
 * Lets requests that arrive together share one statement. A caller never joins a read that has begun,
 * so it sees all that was committed before it asked. `readerFor` is called once for each database.
 */
export function batchedRead<Key, Result>(readerFor: (db: Db) => (keys: Key[]) => Promise<Result>) {
  const readers = new WeakMap<Db, (key: Key) => Promise<Result>>();
  return (db: Db, key: Key) => {
    const read = readers.get(db) ?? oneAtATime(readerFor(db));
    readers.set(db, read);
    return read(key);
  };
}

/** A batched read of one row by its id. */
export function batchedById<Row extends { id: string }>(select: (db: Db, ids: string[]) => Promise<Row[]>) {
  const read = batchedRead((db) => async (ids: string[]) => {
    const rows = await select(db, ids);
    return new Map(rows.map((row) => [row.id, row]));
  });
  return async (db: Db, id: string) => (await read(db, id)).get(id);
}
