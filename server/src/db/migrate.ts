import path from 'node:path';

import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import {connectionTo, ignoreCut} from './database';

const migrationsFolder = path.join(path.dirname(require.resolve('@ayar/server/package.json')), 'migrations');

async function connect(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client(connectionTo(databaseUrl)).on('error', ignoreCut);
    await client.connect();
    return client;
  } catch (cause) {
    throw new Error('PostgreSQL does not answer at DATABASE_URL', {cause});
  }
}

/**
 * Processes that start together take turns: the first one migrates, and the others find nothing to do. It has a
 * connection of its own, since the pool's time limits are too short for a migration of large tables.
 */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = await connect(databaseUrl);
  try {
    await client.query("select pg_advisory_lock(hashtext('ayar migrations'))");
    await migrate(drizzle({client}), {migrationsFolder});
  } finally {
    await client.end();
  }
}
