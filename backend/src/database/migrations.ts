import type { Migration } from 'kysely';
import { authMigration } from '../auth/auth.tables';
import { blogMigration } from '../blog/blog.tables';
import { bookingsMigration } from '../bookings/bookings.tables';
import { catalogMigration } from '../catalog/catalog.tables';
import { exploreMigration } from '../itineraries/explore/explore.tables';
import { itinerariesMigration } from '../itineraries/itineraries.tables';
import { mapMigration } from '../map/map.tables';
import { mediaMigration } from '../media/media.tables';
import { preferencesMigration } from '../preferences/preferences.tables';
import { factsMigration } from './facts';

/** Raise this in a release that adds a migration, and add that format's fixture to the tests. */
export const FORMAT_VERSION = 1;

/** Run in the order of their names. One that has been released is never changed. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-facts': factsMigration,
  '002-auth': authMigration,
  '003-itineraries': itinerariesMigration,
  '004-explore': exploreMigration,
  '020-catalog': catalogMigration,
  '021-media': mediaMigration,
  '030-preferences': preferencesMigration,
  '040-bookings': bookingsMigration,
  '050-map': mapMigration,
  '060-blog': blogMigration,
};
