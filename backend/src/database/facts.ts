import type { Migration } from 'kysely';
import type { Queries } from './database';

export const factsMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('facts')
      .addColumn('name', 'text', column => column.primaryKey())
      .addColumn('value', 'text', column => column.notNull())
      .execute();
  },
};

export async function readFact(db: Queries, name: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('facts')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

export async function writeFact(db: Queries, name: string, value: string): Promise<void> {
  await db
    .insertInto('facts')
    .values({ name, value })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** Stores `value` unless there is one already, and returns whichever stands. */
export async function settleFact(db: Queries, name: string, value: string): Promise<string> {
  const row = await db
    .insertInto('facts')
    .values({ name, value })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return row.value;
}
