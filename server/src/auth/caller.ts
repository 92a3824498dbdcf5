import type {Counter} from '@ayar/core/ledger/receipts';
import {Refusal} from '@ayar/core/refusal';
import {dayOf} from '@ayar/core/text/calendar';
import {and, eq, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import type {Clock} from '../context';
import {prepared, type Queries} from '../db/database';
import {priceSetRecord, shopRecord, staffRecord} from '../db/records';
import {clients, priceSets, sessions, shops, staff} from '../db/schema';

/** Who is asking, and the state of their shop when they asked. */
export interface Caller extends Counter {
  tokenHash: string;
  /** The server's clock, but never before the shop's last entry: the clocks of two processes may differ. */
  now: string;
  books: {edition: string; revision: number; termsVersion: number};
}

export interface Parties {
  clientId?: string | null;
  toClientId?: string | null;
}

function party<Name extends keyof Parties>(name: Name) {
  const table = alias(clients, name);
  const {id, code, archived, balances} = table;
  return {
    table,
    fields: {id, code, name: table.name, archived, balances},
    on: and(eq(table.shopId, sessions.shopId), eq(id, sql.placeholder(name))),
  };
}

const callerQuery = prepared(db => {
  const [from, to] = [party('clientId'), party('toClientId')];
  const {edition, revision, termsVersion, suspended, lastEntryAt} = shops;
  return db
    .select({
      expiresAt: sessions.expiresAt,
      revoked: sessions.revoked,
      staff: staffRecord,
      shop: shopRecord,
      books: {edition, revision, termsVersion, suspended, lastEntryAt},
      latestPrices: priceSetRecord,
      client: from.fields,
      toClient: to.fields,
    })
    .from(sessions)
    .innerJoin(staff, and(eq(staff.shopId, sessions.shopId), eq(staff.uid, sessions.staffId)))
    .innerJoin(shops, eq(shops.id, sessions.shopId))
    .leftJoin(priceSets, and(eq(priceSets.shopId, shops.id), eq(priceSets.id, shops.latestPriceSetId)))
    .leftJoin(from.table, from.on)
    .leftJoin(to.table, to.on)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('read_caller');
});

/** Checks a session, and reads all that a receipt is judged against, in one round trip. */
export async function readCaller(
  db: Queries,
  clock: Clock,
  tokenHash: string,
  {clientId = null, toClientId = null}: Parties = {},
): Promise<Caller> {
  const [row] = await callerQuery(db).execute({tokenHash, clientId, toClientId});
  if (row && (row.revoked || !row.staff.active || row.books.suspended)) throw new Refusal('session_revoked');
  const time = clock().toISOString();
  if (!row || row.expiresAt <= time) throw new Refusal('session_expired');

  const {shop, books, latestPrices} = row;
  const now = books.lastEntryAt && books.lastEntryAt > time ? books.lastEntryAt : time;
  const parties = [row.client, row.toClient].flatMap(client => (client ? {...client, code: String(client.code)} : []));
  return {
    tokenHash,
    now,
    today: dayOf(now, shop.timeZone),
    staff: row.staff,
    shop,
    books,
    latestPrices,
    clients: parties,
  };
}
