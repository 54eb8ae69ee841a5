import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

export const ON_POSTGRES = (globalThis as { TEST_DATABASE?: string }).TEST_DATABASE === 'postgres';

export interface TestStorage {
  /** Every setting, so that nothing is inherited from the environment or a `.env`. */
  env: Record<string, string> & { DATA_DIR: string; DATABASE_URL: string };
  remove(): Promise<void>;
}

async function createPostgresDatabase(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new Client(`${clusterUrl}/postgres`);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return `${clusterUrl}/${name}`;
}

/** An empty data folder, and an empty database, by default of the kind that this Jest project runs on. */
export async function createStorage(
  clusterUrl = ON_POSTGRES ? process.env.TEST_POSTGRES_URL : undefined,
): Promise<TestStorage> {
  const folder = await mkdtemp(join(tmpdir(), 'trip-planner-test-'));
  return {
    env: {
      PORT: '0',
      HOST: '127.0.0.1',
      DATA_DIR: folder,
      DATABASE_URL: clusterUrl ? await createPostgresDatabase(clusterUrl) : '',
      PUBLIC_URL: '',
      TRUST_PROXY: '',
      RATE_LIMIT: 'off',
    },
    remove: () => rm(folder, { recursive: true, force: true }),
  };
}
