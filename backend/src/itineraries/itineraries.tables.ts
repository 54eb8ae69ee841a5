import type { ItineraryKind, Visibility } from '@trip-planner/rules';
import type { Migration } from 'kysely';

export interface ItineraryRow {
  id: string;
  /** Null for a ready-made trip, which belongs to all editors. */
  ownerId: string | null;
  kind: ItineraryKind;
  visibility: Visibility;
  shareToken: string | null;
  sourceItineraryId: string | null;
  version: number;
  updatedAt: string;
  /** An `Outline` as JSON: what lists show, so that they never read the content. */
  outline: string;
  /** An `ItineraryContent` as JSON. */
  content: string;
}

declare module '../database/database' {
  interface Tables {
    itineraries: ItineraryRow;
    /** Outlives its itinerary, so that a repeated create cannot bring a deleted trip back. */
    saveReceipts: {
      userId: string;
      key: string;
      itineraryId: string;
      version: number;
      createdAt: string;
    };
    /** Each bundled trip as it was last stored. It stays when an editor deletes the trip. */
    bundledTrips: { id: string; digest: string; version: number };
  }
}

export const itinerariesMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('itineraries')
      .addColumn('id', 'text', column => column.primaryKey())
      .addColumn('ownerId', 'text', column => column.references('users.id').onDelete('cascade'))
      .addColumn('kind', 'text', column => column.notNull())
      .addColumn('visibility', 'text', column => column.notNull())
      .addColumn('shareToken', 'text', column => column.unique())
      .addColumn('sourceItineraryId', 'text')
      .addColumn('version', 'integer', column => column.notNull())
      .addColumn('updatedAt', 'text', column => column.notNull())
      .addColumn('outline', 'text', column => column.notNull())
      .addColumn('content', 'text', column => column.notNull())
      .execute();
    await db.schema
      .createIndex('itinerariesByOwner')
      .on('itineraries')
      .columns(['ownerId', 'updatedAt', 'id'])
      .execute();
    await db.schema
      .createTable('saveReceipts')
      .addColumn('userId', 'text', column =>
        column.notNull().references('users.id').onDelete('cascade'),
      )
      .addColumn('key', 'text', column => column.notNull())
      .addColumn('itineraryId', 'text', column => column.notNull())
      .addColumn('version', 'integer', column => column.notNull())
      .addColumn('createdAt', 'text', column => column.notNull())
      .addPrimaryKeyConstraint('saveReceiptsKey', ['userId', 'key'])
      .execute();
    await db.schema
      .createTable('bundledTrips')
      .addColumn('id', 'text', column => column.primaryKey())
      .addColumn('digest', 'text', column => column.notNull())
      .addColumn('version', 'integer', column => column.notNull())
      .execute();
  },
};
