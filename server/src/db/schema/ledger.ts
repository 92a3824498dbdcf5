import {ENTRY_KINDS, type Receipt, RECEIPT_STATUSES, STOCK_DIRECTIONS} from '@ayar/core/api/records';
import {ASSETS} from '@ayar/core/ledger/assets';
import type {Change} from '@ayar/core/ledger/effects';
import {type Line, RECEIPT_TYPES} from '@ayar/core/ledger/lines';
import {sql} from 'drizzle-orm';
import {
  type AnyPgColumn,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {clients} from './clients';
import {amounts, instant, revision} from './columns';
import {idWithinShop, listIndex} from './indexes';
import {priceSets} from './prices';
import {staffOfShop} from './staff';

/** The names and terms that a receipt was issued with, so that a reprint years later is the same. */
export type IssuedWith = Pick<
  Receipt,
  'shop' | 'client' | 'toClient' | 'createdByName' | 'mithqalGrams' | 'prices' | 'replacesNumber'
>;

export const receipts = pgTable(
  'receipts',
  {
    id: uuid().notNull(),
    shopId: uuid().notNull(),
    number: integer().notNull(),
    type: text({enum: RECEIPT_TYPES}).notNull(),
    status: text({enum: RECEIPT_STATUSES}).notNull().default('active'),
    clientId: uuid().notNull(),
    toClientId: uuid(),
    priceSetId: uuid(),
    replacesId: uuid(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    verifyToken: text().notNull().unique('receipts_verify_token'),
    note: text(),
    lines: jsonb().$type<Line[]>().notNull(),
    changes: jsonb().$type<Change[]>().notNull(),
    issuedWith: jsonb().$type<IssuedWith>().notNull(),
  },
  table => [
    idWithinShop(table),
    listIndex(uniqueIndex('receipts_number'), table.shopId, table.number),
    uniqueIndex('receipts_one_replacement')
      .on(table.replacesId)
      .where(sql`${table.replacesId} is not null`),
    staffOfShop('receipts_staff', table.shopId, table.createdBy),
    foreignKey({
      name: 'receipts_price_set',
      columns: [table.shopId, table.priceSetId],
      foreignColumns: [priceSets.shopId, priceSets.id],
    }),
  ],
);

export const receiptOfShop = (name: string, shop: AnyPgColumn, receipt: AnyPgColumn) =>
  foreignKey({name, columns: [shop, receipt], foreignColumns: [receipts.shopId, receipts.id]});

/** The journal: one row for each receipt and each reversal. Its days and times never fall as `seq` rises. */
export const entries = pgTable(
  'entries',
  {
    shopId: uuid().notNull(),
    seq: revision(),
    kind: text({enum: ENTRY_KINDS}).notNull(),
    type: text({enum: RECEIPT_TYPES}).notNull(),
    receiptId: uuid().notNull(),
    staffId: uuid().notNull(),
    staffName: text().notNull(),
    at: instant().notNull(),
    day: date().notNull(),
  },
  table => [
    primaryKey({columns: [table.shopId, table.seq]}),
    receiptOfShop('entries_receipt', table.shopId, table.receiptId),
  ],
);

/** What one entry did to one client's holding of one asset. A reversal's amounts are negative. */
export const postings = pgTable(
  'postings',
  {
    shopId: uuid().notNull(),
    clientId: uuid().notNull(),
    seq: revision(),
    asset: text({enum: ASSETS}).notNull(),
    kind: text({enum: ENTRY_KINDS}).notNull(),
    type: text({enum: RECEIPT_TYPES}).notNull(),
    amountIn: numeric().notNull(),
    amountOut: numeric().notNull(),
    balanceAfter: numeric().notNull(),
  },
  table => [
    primaryKey({columns: [table.shopId, table.clientId, table.seq, table.asset]}),
    // As with `listIndex`, their conditions keep these two from the queries that the primary key serves.
    index('postings_by_holding')
      .on(table.shopId, table.clientId, table.asset, table.seq)
      .where(sql`${table.asset} is not null`),
    index('postings_by_asset')
      .on(table.shopId, table.asset, table.seq)
      .where(sql`${table.kind} = 'receipt'`),
    foreignKey({
      name: 'postings_client',
      columns: [table.shopId, table.clientId],
      foreignColumns: [clients.shopId, clients.id],
    }),
  ],
);

/** Kept up by each write, so that a report costs the same however old the shop is. */
export const dayTotals = pgTable(
  'day_totals',
  {
    shopId: uuid().notNull(),
    day: date().notNull(),
    staffId: uuid().notNull(),
    type: text({enum: RECEIPT_TYPES}).notNull(),
    count: integer().notNull(),
    in: amounts('amounts_in'),
    out: amounts('amounts_out'),
    /** The last entry that this row counts, and what all clients were owed after it. */
    lastSeq: revision(),
    owedAfter: amounts(),
  },
  table => [primaryKey({columns: [table.shopId, table.day, table.staffId, table.type]})],
);

export const vaultMovements = pgTable(
  'vault_movements',
  {
    shopId: uuid().notNull(),
    seq: revision(),
    id: uuid().notNull().defaultRandom().unique(),
    direction: text({enum: STOCK_DIRECTIONS}).notNull(),
    line: jsonb().$type<Line>().notNull(),
    note: text().notNull(),
    createdBy: uuid().notNull(),
    createdByName: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.shopId, table.seq]}),
    staffOfShop('vault_movements_staff', table.shopId, table.createdBy),
  ],
);
