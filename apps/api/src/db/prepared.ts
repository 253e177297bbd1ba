import { CompiledQuery } from 'kysely';
import type { Db } from './database';

/** Fixed SQL with `$1` parameters, for hot paths: it skips building the query on each call. */
export const prepared =
  <Params extends unknown[], Row>(text: string) =>
  async (db: Db, ...params: Params) =>
    (await db.executeQuery<Row>(CompiledQuery.raw(text, params))).rows;
