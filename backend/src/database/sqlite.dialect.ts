import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type DialectAdapter,
  type Driver,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';

function openFile(file: string): SqliteDatabase {
  const sqlite = new Sqlite(file, { timeout: 30_000 });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 300,
    memoMethod: text => sqlite.prepare(text),
  });
  return { prepare: text => statements.memo(text), close: () => sqlite.close() };
}

class WritingDriver extends SqliteDriver {
  // A transaction that read first would fail at its first write if a command had written meanwhile.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** A SQLite file whose commits are on disk before they are acknowledged. */
export class DurableSqliteDialect extends SqliteDialect {
  constructor(private readonly file: string) {
    super({ database: async () => openFile(file) });
  }

  override createDriver(): Driver {
    return new WritingDriver({ database: async () => openFile(this.file) });
  }

  override createAdapter(): DialectAdapter {
    return new AtomicMigrationAdapter();
  }
}
