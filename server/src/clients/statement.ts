import type {Statement} from '@ayar/core/api/records';
import type {Parsed, Reply} from '@ayar/core/api/routes';
import {type Asset, ASSETS, type Balances, NO_BALANCES} from '@ayar/core/ledger/assets';
import {and, desc, eq, sql} from 'drizzle-orm';

import type {Caller} from '../auth/caller';
import type {Context} from '../context';
import type {Queries} from '../db/database';
import {mapPage} from '../db/paging';
import {postings} from '../db/schema';
import {entryAt, readJournal, spanOf} from '../ledger/journal';
import {readPostings} from '../ledger/postings';

const ofClient = (shopId: string, clientId: string) =>
  and(eq(postings.shopId, shopId), eq(postings.clientId, clientId));

async function balancesAfter(db: Queries, shopId: string, clientId: string, seq: number): Promise<Balances> {
  if (seq === 0) return NO_BALANCES;
  const {rows} = await db.execute<{asset: Asset; balance: string}>(sql`
    select held.asset, last.balance from unnest(${sql.param(ASSETS)}::text[]) held(asset), lateral (
      select ${postings.balanceAfter} as balance from ${postings}
      where ${ofClient(shopId, clientId)} and ${postings.asset} = held.asset and ${postings.seq} <= ${seq}
      order by ${postings.seq} desc limit 1) last`);
  return {...NO_BALANCES, ...Object.fromEntries(rows.map(row => [row.asset, row.balance]))};
}

/** The span is fixed first and postings never change, so the parts agree even while receipts are being issued. */
export async function readStatement(
  context: Context,
  caller: Caller,
  clientId: string,
  query: Parsed<'getStatement'>['query'],
): Promise<Statement> {
  const {db} = context;
  const shopId = caller.shop.id;
  const span = await spanOf(db, caller, query);
  const [opening, closing, page] = await Promise.all([
    balancesAfter(db, shopId, clientId, span.after),
    balancesAfter(db, shopId, clientId, span.through),
    readJournal(context, shopId, {...query, span, clientId}),
  ]);
  const findPosting = await readPostings(
    db,
    shopId,
    page.items.map(({seq}) => ({seq, clientId})),
  );

  const movementsOf = (seq: number) =>
    (query.asset ? [query.asset] : ASSETS).flatMap(asset => {
      const posting = findPosting({seq, clientId, asset});
      return posting ? {asset, amount: posting.net, balance: posting.balanceAfter} : [];
    });
  return {opening, closing, ...mapPage(page, ({seq, entry}) => ({movements: movementsOf(seq), ...entry}))};
}

export async function readHolding(
  db: Queries,
  shopId: string,
  clientId: string,
  asset: Asset,
): Promise<Reply<'getHolding'>> {
  const entry = entryAt(db, shopId, postings.seq);
  const days = await db
    .selectDistinctOn([entry.day], {date: entry.day, balance: postings.balanceAfter})
    .from(postings)
    .crossJoinLateral(entry)
    .where(and(ofClient(shopId, clientId), eq(postings.asset, asset)))
    .orderBy(entry.day, desc(postings.seq));
  return {days};
}
