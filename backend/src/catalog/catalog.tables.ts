import type { Migration } from 'kysely';

declare module '../database/database' {
  interface Tables {
    /** `patch` is a `PlacePatch`. The fields that it lacks follow the bundled data through upgrades. */
    placePatches: { attractionId: string; patch: string };
    /** The shortest usual visit that was ever served. */
    shortestVisits: { attractionId: string; minutes: number };
  }
}

export const catalogMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('placePatches')
      .addColumn('attractionId', 'text', column => column.primaryKey())
      .addColumn('patch', 'text', column => column.notNull())
      .execute();
    await db.schema
      .createTable('shortestVisits')
      .addColumn('attractionId', 'text', column => column.primaryKey())
      .addColumn('minutes', 'integer', column => column.notNull())
      .execute();
  },
};
