import {userInfo} from 'node:os';

import {DrizzleQueryError} from 'drizzle-orm';
import {drizzle, type NodePgQueryResultHKT} from 'drizzle-orm/node-postgres';
import type {PgDatabase, PgTransactionConfig} from 'drizzle-orm/pg-core';
import pg from 'pg';

/** The database, or a transaction in it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;
export type Database = Queries & {$client: pg.Pool};

// pg takes its default user from $USER, which service managers often leave unset.
pg.defaults.user ??= process.env.PGUSER ?? userInfo().username;

export const connectionTo = (databaseUrl: string): pg.ClientConfig => ({
  connectionString: databaseUrl,
  application_name: 'ayar',
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  // A process that vanishes in mid-write must not hold its shop's lock for long.
  idle_in_transaction_session_timeout: 60_000,
});

export function openDatabase(databaseUrl: string, connections = 16): Database {
  const pool = new pg.Pool({...connectionTo(databaseUrl), max: connections, idleTimeoutMillis: 300_000});
  // A cut connection fails the query that is using it, and the pool opens another. Unheard, it would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return drizzle({client: pool, casing: 'snake_case'});
}

/** Holds one connection for `work`. Drizzle's own pooled transactions lose theirs if BEGIN fails. */
export async function onOneConnection<Result>(
  db: Database,
  work: (connection: Queries) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    return await work(drizzle({client, casing: 'snake_case'}));
  } finally {
    client.release();
  }
}

export const transaction = <Result>(
  db: Database,
  work: (tx: Queries) => Promise<Result>,
  config?: PgTransactionConfig,
) => onOneConnection(db, connection => connection.transaction(work, config));

/** Reads everything as of one moment, while others go on writing. */
export const snapshot = <Result>(db: Database, read: (tx: Queries) => Promise<Result>) =>
  transaction(db, read, {isolationLevel: 'repeatable read', accessMode: 'read only'});

/** Builds a prepared statement once for each database or transaction that runs it. */
export function prepared<Statement>(build: (db: Queries) => Statement): (db: Queries) => Statement {
  const built = new WeakMap<Queries, Statement>();
  return db => {
    const statement = built.get(db) ?? build(db);
    built.set(db, statement);
    return statement;
  };
}

/** The row of a statement that always returns one. */
export function theRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** Drizzle wraps the driver's error in one whose message holds the query's parameters, which must not be logged. */
export const driverError = (error: unknown): unknown => (error instanceof DrizzleQueryError ? error.cause : error);

/** The name of the constraint that turned a write down, if one did. */
export function brokenConstraint(error: unknown): string | undefined {
  const cause = driverError(error);
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}

export function isDatabaseAway(error: unknown): boolean {
  const cause = driverError(error);
  // Connection, resource and operator classes, and a read-only standby.
  if (cause instanceof pg.DatabaseError)
    return cause.severity === 'FATAL' || /^(08|53|57|25006)/.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  return (
    'syscall' in cause ||
    cause instanceof AggregateError ||
    /connection|timeout exceeded when trying to connect/i.test(cause.message)
  );
}
