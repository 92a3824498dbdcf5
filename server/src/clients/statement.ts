import type {Statement} from '@ayar/core/api/records';
import type {Parsed, Reply} from '@ayar/core/api/routes';
import {type Asset, ASSETS, type Balances, NO_BALANCES} from '@ayar/core/ledger/assets';
import {and, desc, eq, inArray, sql} from 'drizzle-orm';

import type {Caller} from '../auth/caller';
import type {Context} from '../context';
import type {Queries} from '../db/database';
import {mapPage} from '../db/paging';
import {entries, postings} from '../db/schema';
import {readJournal, spanOf} from '../ledger/journal';

const ofClient = (shopId: string, clientId: string) =>
  and(eq(postings.shopId, shopId), eq(postings.clientId, clientId));

async function balancesAfter(db: Queries, shopId: string, clientId: string, seq: number): Promise<Balances> {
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
  const moved = await db
    .select({
      seq: postings.seq,
      asset: postings.asset,
      amount: sql<string>`${postings.amountIn} - ${postings.amountOut}`,
      balance: postings.balanceAfter,
    })
    .from(postings)
    .where(
      and(
        ofClient(shopId, clientId),
        inArray(
          postings.seq,
          page.items.map(row => row.seq),
        ),
        query.asset && eq(postings.asset, query.asset),
      ),
    );
  moved.sort((a, b) => ASSETS.indexOf(a.asset) - ASSETS.indexOf(b.asset));

  const movementsOf = (seq: number) =>
    moved.filter(row => row.seq === seq).map(({asset, amount, balance}) => ({asset, amount, balance}));
  return {opening, closing, ...mapPage(page, ({seq, entry}) => ({...entry, movements: movementsOf(seq)}))};
}

export async function readHolding(
  db: Queries,
  shopId: string,
  clientId: string,
  asset: Asset,
): Promise<Reply<'getHolding'>> {
  const days = await db
    .selectDistinctOn([entries.day], {date: entries.day, balance: postings.balanceAfter})
    .from(postings)
    .innerJoin(entries, and(eq(entries.shopId, postings.shopId), eq(entries.seq, postings.seq)))
    .where(and(ofClient(shopId, clientId), eq(postings.asset, asset)))
    .orderBy(entries.day, desc(postings.seq));
  return {days};
}
