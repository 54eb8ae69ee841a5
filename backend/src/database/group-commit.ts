import { CompiledQuery } from 'kysely';
import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Queries } from './database';

const BEGIN = CompiledQuery.raw('savepoint member');
const UNDO = CompiledQuery.raw('rollback to member');
const END = CompiledQuery.raw('release member');

interface Member {
  work: (tx: Queries) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/**
 * SQLite waits for the disk once a commit, so transactions that arrive together share one. Each
 * still stands or falls alone, and none is answered before the commit is on disk.
 */
export class GroupCommit {
  private waiting: Member[] = [];

  constructor(private readonly db: Queries) {}

  run<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.waiting.push({ work, resolve: resolve as Member['resolve'], reject }) === 1) {
        void endOfTurn().then(() => this.commit(this.waiting.splice(0)));
      }
    });
  }

  private async commit(group: Member[]): Promise<void> {
    const answers: (() => void)[] = [];
    try {
      await this.db.transaction().execute(async tx => {
        for (const member of group) {
          answers.push(await attempt(tx, member));
        }
      });
      answers.forEach(answer => answer());
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
    }
  }
}

/** A fault that ends the whole transaction, such as a full disk, makes the undo throw as well. */
async function attempt(tx: Queries, { work, resolve, reject }: Member): Promise<() => void> {
  await tx.executeQuery(BEGIN);
  const answer = await work(tx).then(
    result => () => resolve(result),
    async error => {
      await tx.executeQuery(UNDO).catch(() => Promise.reject(error));
      return () => reject(error);
    },
  );
  await tx.executeQuery(END);
  return answer;
}
