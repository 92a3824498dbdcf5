import {ASSETS} from '@ayar/core/ledger/assets';
import {and, eq, sql} from 'drizzle-orm';

import {prepared, type Queries} from '../db/database';
import {postings} from '../db/schema';

export type Posting = Omit<typeof postings.$inferSelect, 'shopId' | 'kind' | 'type'> & {net: string};

type Place = Pick<Posting, 'seq' | 'clientId' | 'asset'>;

export type FindPosting = (place: Place) => Posting | undefined;

const keyOf = ({seq, clientId, asset}: Place) => `${seq} ${clientId} ${asset}`;

/** The join is lateral for the same reason as in `entryAt`. */
const postingsQuery = prepared(db => {
  const posting = db
    .select()
    .from(postings)
    .where(
      and(
        eq(postings.shopId, sql.placeholder('shopId')),
        eq(postings.clientId, sql`wanted."clientId"`),
        eq(postings.seq, sql`wanted.seq`),
      ),
    )
    .limit(ASSETS.length)
    .as('posting');
  const {seq, clientId, asset, amountIn, amountOut, balanceAfter} = posting;
  return db
    .select({seq, clientId, asset, amountIn, amountOut, balanceAfter, net: sql<string>`${amountIn} - ${amountOut}`})
    .from(sql`json_to_recordset(${sql.placeholder('wanted')}) as wanted(seq bigint, "clientId" uuid)`)
    .crossJoinLateral(posting)
    .prepare('read_postings');
});

/** Reads what some entries did to some clients. */
export async function readPostings(db: Queries, shopId: string, wanted: Omit<Place, 'asset'>[]): Promise<FindPosting> {
  const rows = await postingsQuery(db).execute({shopId, wanted: JSON.stringify(wanted)});
  const byPlace = new Map(rows.map(row => [keyOf(row), row]));
  return place => byPlace.get(keyOf(place));
}
