import pg from 'pg';

import {runSql} from '../../../dev/database';
import {eventually} from './eventually';

/** Runs a statement and keeps its locks, which stops requests in mid-write until the function that it gives is called. */
export async function hold(databaseUrl, statement, values = []) {
  const client = new pg.Client(databaseUrl).on('error', () => undefined);
  await client.connect();
  await client.query('begin');
  await client.query(statement, values);
  return async () => {
    await client.query('commit');
    await client.end();
  };
}

export const holdClient = (databaseUrl, {id}) =>
  hold(databaseUrl, 'select from clients where id = $1 for update', [id]);

const WAITING = "select from pg_stat_activity where datname = current_database() and pg_blocking_pids(pid) <> '{}'";

export const untilWaiting = (databaseUrl, requests) =>
  eventually(async () => expect(await runSql(databaseUrl, WAITING)).toHaveLength(requests));
