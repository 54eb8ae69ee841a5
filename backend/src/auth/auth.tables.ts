import type { User } from '@trip-planner/rules';
import type { Migration } from 'kysely';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string;
  role: User['role'];
  currency: string;
  createdAt: string;
}

export interface SessionRow {
  id: string;
  userId: string;
  tokenHash: string;
  /** The refresh token before this one, which works until this one has been used. */
  previousHash: string | null;
  expiresAt: string;
}

declare module '../database/database' {
  interface Tables {
    users: UserRow;
    sessions: SessionRow;
  }
}

export const authMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('users')
      .addColumn('id', 'text', column => column.primaryKey())
      .addColumn('email', 'text', column => column.notNull().unique())
      .addColumn('passwordHash', 'text', column => column.notNull())
      .addColumn('displayName', 'text', column => column.notNull())
      .addColumn('role', 'text', column => column.notNull())
      .addColumn('currency', 'text', column => column.notNull())
      .addColumn('createdAt', 'text', column => column.notNull())
      .execute();
    await db.schema
      .createTable('sessions')
      .addColumn('id', 'text', column => column.primaryKey())
      .addColumn('userId', 'text', column =>
        column.notNull().references('users.id').onDelete('cascade'),
      )
      .addColumn('tokenHash', 'text', column => column.notNull().unique())
      .addColumn('previousHash', 'text', column => column.unique())
      .addColumn('expiresAt', 'text', column => column.notNull())
      .execute();
    await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  },
};
