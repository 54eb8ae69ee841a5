import { sql } from 'kysely';
import { createStorage, type TestStorage } from '../../test/support/storage';
import { Settings } from '../common/settings';
import type { Database, Queries } from './database';
import { readFact, writeFact } from './facts';
import { openDatabase } from './open-database';

let storage: TestStorage;
let db: Database;
beforeEach(async () => {
  storage = await createStorage();
  db = await openDatabase(new Settings(storage.env));
});
afterEach(async () => {
  await db.destroy();
  await storage.remove();
});

/** Three writes that arrive together, the second of which goes on to `fail`. */
async function runGroup(fail: (tx: Queries) => Promise<unknown>) {
  const names = ['first', 'second', 'third'];
  const outcomes = await Promise.allSettled(
    names.map(name =>
      db.inGroupCommit(async tx => {
        await writeFact(tx, name, 'stored');
        return name === 'second' && fail(tx);
      }),
    ),
  );
  return Promise.all(
    names.map(async (name, at) => [outcomes[at].status, await readFact(db, name)]),
  );
}

it('takes back only the member that fails', async () => {
  expect(await runGroup(() => Promise.reject(new Error('refused')))).toEqual([
    ['fulfilled', 'stored'],
    ['rejected', undefined],
    ['fulfilled', 'stored'],
  ]);
});

it('acknowledges no member when the whole transaction is lost, and carries on after', async () => {
  const loseTransaction = (tx: Queries) =>
    sql`insert or rollback into facts values ('format', '')`.execute(tx);
  expect(await runGroup(loseTransaction)).toEqual(Array(3).fill(['rejected', undefined]));
  expect(await runGroup(async () => {})).toEqual(Array(3).fill(['fulfilled', 'stored']));
});

it('waits for the disk on every commit', async () => {
  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: 2 }]);
});
