import {ASSETS} from '@ayar/core/ledger/assets';
import {and, eq, sql} from 'drizzle-orm';

import type {Queries} from '../db/database';
import {postings} from '../db/schema';

export type Posting = Omit<typeof postings.$inferSelect, 'shopId' | 'kind' | 'type'> & {net: string};

type Place = Pick<Posting, 'seq' | 'clientId' | 'asset'>;

export type FindPosting = (place: Place) => Posting | undefined;

const keyOf = ({seq, clientId, asset}: Place) => `${seq} ${clientId} ${asset}`;

/** Reads what some entries did to some clients. The join is lateral for the same reason as in `entryAt`. */
export async function readPostings(db: Queries, shopId: string, wanted: Omit<Place, 'asset'>[]): Promise<FindPosting> {
  const posting = db
    .select()
    .from(postings)
    .where(
      and(
        eq(postings.shopId, shopId),
        eq(postings.clientId, sql`wanted."clientId"`),
        eq(postings.seq, sql`wanted.seq`),
      ),
    )
    .limit(ASSETS.length)
    .as('posting');
  const {seq, clientId, asset, amountIn, amountOut, balanceAfter} = posting;
  const rows = await db
    .select({seq, clientId, asset, amountIn, amountOut, balanceAfter, net: sql<string>`${amountIn} - ${amountOut}`})
    .from(sql`json_to_recordset(${JSON.stringify(wanted)}) as wanted(seq bigint, "clientId" uuid)`)
    .crossJoinLateral(posting);
  const byPlace = new Map(rows.map(row => [keyOf(row), row]));
  return place => byPlace.get(keyOf(place));
}
