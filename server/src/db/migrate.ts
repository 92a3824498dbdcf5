import path from 'node:path';

import {sql} from 'drizzle-orm';
import {migrate} from 'drizzle-orm/node-postgres/migrator';

import {type Database, onOneConnection} from './database';

const migrationsFolder = path.join(path.dirname(require.resolve('@ayar/server/package.json')), 'migrations');

/** Processes that start together take turns: the first one migrates, and the others find nothing to do. */
export const applyMigrations = (db: Database): Promise<void> =>
  onOneConnection(db, async connection => {
    await connection.execute(sql`select pg_advisory_lock(hashtext('ayar migrations'))`);
    try {
      await migrate(connection, {migrationsFolder});
    } finally {
      await connection.execute(sql`select pg_advisory_unlock_all()`);
    }
  });
