import type { OnApplicationShutdown } from '@nestjs/common';
import { Kysely } from 'kysely';

/**
 * Every table. A feature adds its own beside its migration, as `auth/auth.tables.ts` does.
 * Both databases share these column types: `text` (ids, instants, dates, JSON), `integer` (flags
 * too), `bigint`, `double precision` and `bytea`.
 */
export interface Tables {
  /** Single values that belong to the installation as a whole. */
  facts: { name: string; value: string };
}

/** The database, or a transaction on it. */
export type Queries = Kysely<Tables>;

/**
 * SQLite has one connection. Inside a transaction use only the handle that it gives, and call no
 * service that queries by itself, or the two wait for each other for ever.
 */
export class Database extends Kysely<Tables> implements OnApplicationShutdown {
  onApplicationShutdown(): Promise<void> {
    return this.destroy();
  }
}
