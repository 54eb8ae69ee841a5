import { Logger } from '@nestjs/common';
import { PostgresDialect } from 'kysely';
import { Pool, types } from 'pg';

// Counts and sums arrive as numbers, as they do from SQLite.
types.setTypeParser(types.builtins.INT8, Number);
types.setTypeParser(types.builtins.NUMERIC, Number);

export function createPostgresDialect(connectionString: string): PostgresDialect {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 15_000 });
  // Unheard, a dropped connection would end the process. The pool opens another when it needs one.
  pool.on('connect', client => client.on('error', () => undefined));
  pool.on('error', error => new Logger('PostgreSQL').warn(error.message));
  return new PostgresDialect({ pool });
}
