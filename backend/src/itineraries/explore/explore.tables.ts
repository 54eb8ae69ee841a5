import type { ItineraryKind } from '@trip-planner/rules';
import type { Generated, Migration } from 'kysely';

declare module '../../database/database' {
  interface Tables {
    /** One row for each public itinerary. `words` holds each of its search words after a space. */
    listings: {
      itineraryId: string;
      kind: ItineraryKind;
      listedAt: string;
      words: string;
      recentCopies: Generated<number>;
    };
    /** The search index of travellers' trips, newest first within each beginning of a word. */
    listingPrefixes: { prefix: string; listedAt: string; itineraryId: string };
    /** An account counts once for each ready-made trip. */
    recentCopies: { itineraryId: string; userId: string; copiedAt: string };
  }
}

export const exploreMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('listings')
      .addColumn('itineraryId', 'text', column =>
        column.primaryKey().references('itineraries.id').onDelete('cascade'),
      )
      .addColumn('kind', 'text', column => column.notNull())
      .addColumn('listedAt', 'text', column => column.notNull())
      .addColumn('words', 'text', column => column.notNull())
      .addColumn('recentCopies', 'integer', column => column.notNull().defaultTo(0))
      .execute();
    await db.schema
      .createTable('listingPrefixes')
      .addColumn('prefix', 'text', column => column.notNull())
      .addColumn('listedAt', 'text', column => column.notNull())
      .addColumn('itineraryId', 'text', column =>
        column.notNull().references('listings.itineraryId').onDelete('cascade'),
      )
      .addPrimaryKeyConstraint('listingPrefixesKey', ['prefix', 'listedAt', 'itineraryId'])
      .execute();
    await db.schema
      .createTable('recentCopies')
      .addColumn('itineraryId', 'text', column =>
        column.notNull().references('itineraries.id').onDelete('cascade'),
      )
      .addColumn('userId', 'text', column =>
        column.notNull().references('users.id').onDelete('cascade'),
      )
      .addColumn('copiedAt', 'text', column => column.notNull())
      .addPrimaryKeyConstraint('recentCopiesKey', ['itineraryId', 'userId'])
      .execute();
    await db.schema
      .createIndex('listingsByAge')
      .on('listings')
      .columns(['kind', 'listedAt', 'itineraryId'])
      .execute();
    await db.schema
      .createIndex('listingPrefixesByItinerary')
      .on('listingPrefixes')
      .column('itineraryId')
      .execute();
    await db.schema.createIndex('recentCopiesByUser').on('recentCopies').column('userId').execute();
  },
};
