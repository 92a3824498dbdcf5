import type {Entry, Page} from '@ayar/core/api/records';
import {type Asset, type Balances, NO_BALANCES} from '@ayar/core/ledger/assets';
import type {ReceiptType} from '@ayar/core/ledger/lines';
import {type Day, type Period, shiftDay} from '@ayar/core/text/calendar';
import {and, desc, eq, gt, lte, sql, type SQLWrapper} from 'drizzle-orm';

import type {Caller} from '../auth/caller';
import {prepared, type Queries} from '../db/database';
import {type PageRequest, readPage} from '../db/paging';
import {dayTotals, entries, postings, receipts} from '../db/schema';
import {type Reader, receiptOf, receiptRow} from '../receipts/queries';

/** The entries with a `seq` above `after`, up to and including `through`. */
export interface Span {
  after: number;
  through: number;
}

interface JournalQuery extends PageRequest {
  span: Span;
  clientId?: string;
  staffId?: string;
  kind?: Entry['kind'];
  type?: ReceiptType;
  asset?: Asset;
}

export interface JournalRow {
  seq: number;
  day: Day;
  staffId: string;
  entry: Entry;
}

/** Where the books stood when a day ended: its last entry, and what clients were owed. */
export async function closeOf(db: Queries, shopId: string, day: Day): Promise<{lastSeq: number; owedAfter: Balances}> {
  const [close] = await db
    .select({lastSeq: dayTotals.lastSeq, owedAfter: dayTotals.owedAfter})
    .from(dayTotals)
    .where(and(eq(dayTotals.shopId, shopId), lte(dayTotals.day, day)))
    .orderBy(desc(dayTotals.day), desc(dayTotals.lastSeq))
    .limit(1);
  return close ?? {lastSeq: 0, owedAfter: NO_BALANCES};
}

export async function spanOf(db: Queries, {shop, books}: Caller, {from, to}: Partial<Period>): Promise<Span> {
  const after = from ? (await closeOf(db, shop.id, shiftDay(from, -1))).lastSeq : 0;
  const through = to ? (await closeOf(db, shop.id, to)).lastSeq : books.revision;
  return {after, through: Math.max(after, through)};
}

/** One entry, to join laterally. A plain join would leave PostgreSQL free to read the shop's whole journal for it. */
export const entryAt = (db: Queries, shopId: string | SQLWrapper, seq: SQLWrapper) =>
  db
    .select()
    .from(entries)
    .where(and(eq(entries.shopId, shopId), eq(entries.seq, seq)))
    .limit(1)
    .as('entry');

function findSeqs(db: Queries, shopId: string, {span, clientId, staffId, kind, type, asset, ...page}: JournalQuery) {
  const matches = (table: typeof entries | typeof postings) =>
    and(
      eq(table.shopId, shopId),
      gt(table.seq, span.after),
      lte(table.seq, span.through),
      kind && eq(table.kind, kind),
      type && eq(table.type, type),
    );

  if (clientId || asset) {
    const where = and(
      matches(postings),
      clientId ? eq(postings.clientId, clientId) : undefined,
      asset && eq(postings.asset, asset),
    );
    return readPage(db.selectDistinct({cursor: postings.seq, item: postings.seq}).from(postings), {
      ...page,
      by: postings.seq,
      where,
    });
  }
  const where = and(matches(entries), staffId ? eq(entries.staffId, staffId) : undefined);
  return readPage(db.select({cursor: entries.seq, item: entries.seq}).from(entries), {...page, by: entries.seq, where});
}

const entriesQuery = prepared(db => {
  const entry = entryAt(db, sql.placeholder('shopId'), sql`wanted`);
  // It takes the table's own name, which is the one that `receiptRow` reads from.
  const itsReceipt = db
    .select()
    .from(receipts)
    .where(and(eq(receipts.shopId, entry.shopId), eq(receipts.id, entry.receiptId)))
    .limit(1)
    .as('receipts');
  const {seq, day, staffId, kind, at, staffName} = entry;
  return db
    .select({seq, day, staffId, kind, at, staffName, receipt: receiptRow})
    .from(sql`unnest(${sql.placeholder('seqs')}::bigint[]) wanted`)
    .crossJoinLateral(entry)
    .crossJoinLateral(itsReceipt)
    .prepare('read_entries');
});

/** A page of the journal: the whole shop's, or the entries that touched one client. */
export async function readJournal(
  {db, publicUrl}: Reader,
  shopId: string,
  query: JournalQuery,
): Promise<Page<JournalRow>> {
  const {items: seqs, nextCursor} = await findSeqs(db, shopId, query);
  const rows = await entriesQuery(db).execute({shopId, seqs});
  rows.sort((a, b) => (query.order === 'oldest' ? a.seq - b.seq : b.seq - a.seq));
  return {
    nextCursor,
    items: rows.map(row => ({
      seq: row.seq,
      day: row.day,
      staffId: row.staffId,
      entry: {kind: row.kind, at: row.at, staffName: row.staffName, receipt: receiptOf(row.receipt, publicUrl)},
    })),
  };
}
