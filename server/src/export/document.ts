import {EXPORT_ENDING, EXPORT_FORMAT_VERSION} from '@ayar/core/api/routes';
import {and, eq, sql} from 'drizzle-orm';

import {readActivity} from '../activity/log';
import {readClients} from '../clients/queries';
import {readCorrections} from '../corrections/queries';
import {type Queries, theRow} from '../db/database';
import {allPages, BATCH_ROWS} from '../db/paging';
import {shopRecord} from '../db/records';
import {postings, shops} from '../db/schema';
import {entryAt} from '../ledger/journal';
import {readPriceSets} from '../prices/queries';
import {type Reader, readReceipts} from '../receipts/queries';
import {readStaff} from '../staff/members';
import {readMovements} from '../vault/movements';

/** V8 frees a short string at once, but keeps a very long one until a full garbage collection. */
const ROWS_PER_PIECE = 40;

/** Client by client, each one's postings in the order that they were made. */
async function* allPostings(db: Queries, shopId: string) {
  const {clientId, seq, asset, kind, balanceAfter} = postings;
  const amount = sql<string>`${postings.amountIn} - ${postings.amountOut}`;
  const entry = entryAt(db, shopId, seq);
  const after = (last?: {clientId: string; seq: number; asset: string}) =>
    db
      .select({clientId, seq, asset, kind, receiptId: entry.receiptId, at: entry.at, amount, balanceAfter})
      .from(postings)
      .crossJoinLateral(entry)
      .where(
        and(
          eq(postings.shopId, shopId),
          last && sql`(${clientId}, ${seq}, ${asset}) > (${last.clientId}, ${last.seq}, ${last.asset})`,
        ),
      )
      .orderBy(clientId, seq, asset)
      .limit(BATCH_ROWS);
  for (let rows = await after(); rows.length > 0; rows = await after(rows.at(-1))) yield rows;
}

/** Everything that a shop owns as one JSON document, in pieces, so that its size costs no memory. */
export async function* exportDocument(reader: Reader, shopId: string, exportedAt: string): AsyncGenerator<string> {
  const {db} = reader;
  const shop = theRow(await db.select(shopRecord).from(shops).where(eq(shops.id, shopId)));
  const lists: Record<string, AsyncIterable<unknown[]>> = {
    staff: allPages(page => readStaff(db, shopId, page)),
    clients: allPages(page => readClients(db, shopId, page)),
    priceSets: allPages(page => readPriceSets(db, shopId, page)),
    receipts: allPages(page => readReceipts(reader, shopId, page)),
    corrections: allPages(page => readCorrections(reader, shopId, page)),
    vaultMovements: allPages(page => readMovements(db, shopId, page)),
    postings: allPostings(db, shopId),
    activity: allPages(page => readActivity(db, shopId, page)),
  };

  yield JSON.stringify({formatVersion: EXPORT_FORMAT_VERSION, exportedAt, shop}).slice(0, -1);
  for (const [name, batches] of Object.entries(lists)) {
    yield `,\n"${name}":[`;
    let separator = '';
    for await (const batch of batches) {
      for (let from = 0; from < batch.length; from += ROWS_PER_PIECE) {
        yield separator + JSON.stringify(batch.slice(from, from + ROWS_PER_PIECE)).slice(1, -1);
        separator = ',\n';
      }
    }
    yield ']';
  }
  yield `,\n${EXPORT_ENDING}`;
}
