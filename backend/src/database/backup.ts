import Sqlite from 'better-sqlite3';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';
import { prepareDataDir } from './open-database';

// Neither command migrates, so a backup taken just before an upgrade still suits the old release.

async function runPostgresTool(tool: string, databaseUrl: string, words: string[]): Promise<void> {
  // Other users of the machine can read arguments, so the password goes by the environment.
  const url = new URL(databaseUrl);
  const password = url.password && { PGPASSWORD: decodeURIComponent(url.password) };
  url.password = '';
  try {
    await promisify(execFile)(tool, ['--no-password', `--dbname=${url}`, ...words], {
      env: { ...process.env, ...password },
    });
  } catch (error) {
    const { code, stderr } = error as { code: unknown; stderr: string };
    throw new Error(code === 'ENOENT' ? `${tool} is not installed` : stderr.split('\n')[0]);
  }
}

/** One moment of the database, whoever is writing to it. */
function copySqlite(source: string, target: string): void {
  const sqlite = new Sqlite(source, { fileMustExist: true });
  try {
    // Fails on any file that is not one of ours.
    sqlite.prepare('select name from facts').get();
    sqlite.prepare('vacuum into ?').run(target);
  } finally {
    sqlite.close();
  }
}

/** `file` appears whole or not at all, and only its owner can read it. */
async function writeWhole(file: string, fill: (partial: string) => unknown): Promise<void> {
  const partial = `${file}.${process.pid}.partial`;
  await writeFile(partial, '', { mode: 0o600 });
  try {
    await fill(partial);
    const handle = await open(partial, 'r+');
    await handle.sync().finally(() => handle.close());
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

export async function backUp({ databaseUrl, databaseFile }: Settings, file: string): Promise<void> {
  if (existsSync(file)) {
    throw new OperatorError(`${file} exists already. Name a new file.`);
  }
  if (!databaseUrl && !existsSync(databaseFile)) {
    throw new OperatorError(`There is no database at ${databaseFile}. Check DATA_DIR.`);
  }
  await writeWhole(file, partial =>
    databaseUrl
      ? runPostgresTool('pg_dump', databaseUrl, ['--format=custom', `--file=${partial}`])
      : copySqlite(databaseFile, partial),
  ).catch((error: Error) => {
    throw new OperatorError(`Cannot back up to ${file}: ${error.message}.`);
  });
}

/** Never overwrites: `pg_restore` too changes nothing if one of our tables is there. */
export async function restore(settings: Settings, file: string): Promise<void> {
  const { databaseUrl, databaseFile } = settings;
  if (!existsSync(file)) {
    throw new OperatorError(`There is no file ${file}.`);
  }
  if (!databaseUrl && [databaseFile, `${databaseFile}-wal`].some(existsSync)) {
    throw new OperatorError(
      `${settings.dataDir} holds a database already. Stop the server and move that folder away, or set DATA_DIR to a new one.`,
    );
  }
  if (!databaseUrl) {
    await prepareDataDir(settings);
  }
  const restoring = databaseUrl
    ? runPostgresTool('pg_restore', databaseUrl, [
        '--single-transaction',
        '--no-owner',
        '--no-privileges',
        file,
      ])
    : writeWhole(databaseFile, partial => copySqlite(file, partial));
  await restoring.catch((error: Error) => {
    throw new OperatorError(`Cannot restore ${file}: ${error.message}. Nothing was changed.`);
  });
}
