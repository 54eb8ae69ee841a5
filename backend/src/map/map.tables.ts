import type { Migration } from 'kysely';

export interface StreetPackRow {
  cityId: string;
  version: string;
  attribution: string;
  /** The pack's lines and areas, as JSON. */
  shapes: string;
}

declare module '../database/database' {
  interface Tables {
    streetPacks: StreetPackRow;
  }
}

export const mapMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('streetPacks')
      .addColumn('cityId', 'text', column => column.primaryKey())
      .addColumn('version', 'text', column => column.notNull())
      .addColumn('attribution', 'text', column => column.notNull())
      .addColumn('shapes', 'text', column => column.notNull())
      .execute();
  },
};
