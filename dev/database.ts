import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';

import pg from 'pg';

import {connectionTo} from '../server/src/db/database';

/** The address of a database on the PostgreSQL that DATABASE_URL names, or else on this machine's own. */
export function addressOf(name: string): string {
  // Debian and its kin let local users in through the socket, but ask for a password on the network.
  const host = process.env.PGHOST ?? (existsSync('/var/run/postgresql') ? '/var/run/postgresql' : 'localhost');
  const url = new URL(process.env.DATABASE_URL || `postgres:///?host=${host}`);
  url.pathname = `/${name}`;
  return url.href;
}

export async function runSql(databaseUrl: string, statement: string, values?: unknown[]): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(connectionTo(databaseUrl));
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string): Promise<string> {
  const [exists] = await runSql(addressOf('postgres'), 'select from pg_database where datname = $1', [name]);
  if (!exists)
    await runSql(
      addressOf('postgres'),
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  return addressOf(name);
}

export const createScratchDatabase = (): Promise<string> =>
  ensureDatabase(`ayar_scratch_${randomBytes(6).toString('hex')}`);

export const nameOf = (databaseUrl: string): string => new URL(databaseUrl).pathname.slice(1);

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runSql(addressOf('postgres'), `drop database ${pg.escapeIdentifier(nameOf(databaseUrl))} with (force)`);
}
