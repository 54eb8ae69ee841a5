import type { Compilable, CompiledQuery } from 'kysely';
import type { Queries } from './database';

export type Lookup<Row> = (db: Queries, key: string) => Promise<Row | undefined>;

/**
 * A query for one row, whose only parameter is `key`. Building a query costs more than running
 * such a one, so those on the path of every call are built once for each database.
 */
export function lookup<Row>(build: (db: Queries, key: string) => Compilable<Row>): Lookup<Row> {
  const compiled = new WeakMap<Queries, CompiledQuery<Row>>();
  return async (db, key) => {
    const query = compiled.get(db) ?? build(db, key).compile();
    compiled.set(db, query);
    return (await db.executeQuery<Row>({ ...query, parameters: [key] })).rows[0];
  };
}
