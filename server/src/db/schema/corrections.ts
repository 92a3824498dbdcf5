import {CORRECTION_STATUSES} from '@ayar/core/api/records';
import type {Line} from '@ayar/core/ledger/lines';
import {sql} from 'drizzle-orm';
import {index, jsonb, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';

import {instant, revision} from './columns';
import {idWithinShop, listIndex} from './indexes';
import {receiptOfShop} from './ledger';
import {staffOfShop} from './staff';

export const corrections = pgTable(
  'corrections',
  {
    id: uuid().notNull().defaultRandom(),
    shopId: uuid().notNull(),
    seq: revision(),
    receiptId: uuid().notNull(),
    /** None for a request to void. */
    proposedLines: jsonb().$type<Line[]>().notNull(),
    reason: text().notNull(),
    status: text({enum: CORRECTION_STATUSES}).notNull().default('pending'),
    requestedBy: uuid().notNull(),
    requestedByName: text().notNull(),
    createdAt: instant().notNull(),
    decidedBy: uuid(),
    decidedByName: text(),
    decidedAt: instant(),
    decisionNote: text(),
  },
  table => [
    idWithinShop(table),
    listIndex(index(), table.shopId, table.seq),
    uniqueIndex('corrections_one_pending')
      .on(table.shopId, table.receiptId)
      .where(sql`${table.status} = 'pending'`),
    receiptOfShop('corrections_receipt', table.shopId, table.receiptId),
    staffOfShop('corrections_author', table.shopId, table.requestedBy),
    staffOfShop('corrections_decider', table.shopId, table.decidedBy),
  ],
);
