import type { Dialect } from 'kysely';
import { access, constants, mkdir } from 'node:fs/promises';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';
import { Database } from './database';
import { migrate } from './migrate';
import { DurableSqliteDialect } from './sqlite.dialect';

export async function prepareDataDir({ dataDir }: Settings): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot write to ${dataDir} (${code}). Set DATA_DIR to a folder that you can write to.`,
    );
  }
}

async function dialectFor(settings: Settings): Promise<Dialect> {
  const { databaseUrl, databaseFile } = settings;
  if (!databaseUrl) {
    await prepareDataDir(settings);
    return new DurableSqliteDialect(databaseFile);
  }
  // Loaded only here, so that the default install starts without the PostgreSQL client.
  const { createPostgresDialect } = await import('./postgres.dialect.js');
  return createPostgresDialect(databaseUrl);
}

export async function openDatabase(settings: Settings): Promise<Database> {
  const db = new Database({ dialect: await dialectFor(settings) });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    if (error instanceof OperatorError) {
      throw error;
    }
    const { message, code } = error as NodeJS.ErrnoException;
    const place = settings.databaseUrl ? 'the database at DATABASE_URL' : settings.databaseFile;
    throw new OperatorError(`Cannot open ${place}: ${message || code}.`, { cause: error });
  }
}
