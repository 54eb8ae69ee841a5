import type { Migration } from 'kysely';

export interface PreferenceRow {
  id: string;
  /** Null for a guest. */
  userId: string | null;
  /** A `PreferenceRequest` as JSON. */
  answers: string;
  createdAt: string;
}

declare module '../database/database' {
  interface Tables {
    preferences: PreferenceRow;
  }
}

export const preferencesMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('preferences')
      .addColumn('id', 'text', column => column.primaryKey())
      .addColumn('userId', 'text', column => column.references('users.id').onDelete('cascade'))
      .addColumn('answers', 'text', column => column.notNull())
      .addColumn('createdAt', 'text', column => column.notNull())
      .execute();
    await db.schema
      .createIndex('preferencesByUser')
      .on('preferences')
      .columns(['userId', 'createdAt'])
      .execute();
  },
};
