import {EXPORT_ENDING, EXPORT_FORMAT_VERSION} from '@ayar/core/api/routes';
import {and, eq, sql} from 'drizzle-orm';

import {readActivity} from '../activity/log';
import {readClients} from '../clients/queries';
import {readCorrections} from '../corrections/queries';
import {type Queries, theRow} from '../db/database';
import {allPages, BATCH_ROWS, mapPage, type PageRequest, readPage} from '../db/paging';
import {shopRecord} from '../db/records';
import {postings, receipts, shops} from '../db/schema';
import {entryAt} from '../ledger/journal';
import {readPriceSets} from '../prices/queries';
import {type Reader, receiptOf, receiptRow} from '../receipts/queries';
import {readStaff} from '../staff/members';
import {readMovements} from '../vault/movements';

/** V8 frees a short string at once, but keeps a very long one until a full garbage collection. */
const ROWS_PER_PIECE = 25;

/**
 * Receipts as JSON text. Their lines and changes pass through unparsed: V8 interns the short strings that JSON.parse
 * makes, and millions of amounts would pile up until a full garbage collection.
 */
async function receiptTexts({db, publicUrl}: Reader, shopId: string, page: PageRequest) {
  const unparsed = {lines: sql<never>`${receipts.lines}::text`, changes: sql<never>`${receipts.changes}::text`};
  const selection = db.select({cursor: receipts.number, item: {...receiptRow, ...unparsed}}).from(receipts);
  const rows = await readPage(selection, {...page, by: receipts.number, where: eq(receipts.shopId, shopId)});
  return mapPage(rows, row => {
    const {lines, changes, ...rest} = receiptOf(row, publicUrl);
    return `${JSON.stringify(rest).slice(0, -1)},"lines":${lines},"changes":${changes}}`;
  });
}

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
    receipts: allPages(page => receiptTexts(reader, shopId, page)),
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
      const texts = batch.map(row => (typeof row === 'string' ? row : JSON.stringify(row)));
      for (let from = 0; from < texts.length; from += ROWS_PER_PIECE) {
        yield separator + texts.slice(from, from + ROWS_PER_PIECE).join(',');
        separator = ',\n';
      }
    }
    yield ']';
  }
  yield `,\n${EXPORT_ENDING}`;
}
