import {PRICE_SOURCES} from '@ayar/core/api/records';
import type {MetalPrices} from '@ayar/core/ledger/prices';
import {date, index, jsonb, numeric, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {instant, revision} from './columns';
import {idWithinShop, listIndex} from './indexes';
import {staffOfShop} from './staff';

export const priceSets = pgTable(
  'price_sets',
  {
    id: uuid().notNull().defaultRandom(),
    shopId: uuid().notNull(),
    seq: revision(),
    at: instant().notNull(),
    date: date('day').notNull(),
    perGram: jsonb().$type<MetalPrices>().notNull(),
    iqdPerMithqal: jsonb().$type<MetalPrices>(),
    mithqalGrams: numeric().notNull(),
    usdToIqd: numeric().notNull(),
    source: text({enum: PRICE_SOURCES}).notNull(),
    setBy: uuid().notNull(),
    setByName: text().notNull(),
  },
  table => [
    idWithinShop(table),
    listIndex(index(), table.shopId, table.date),
    listIndex(index(), table.shopId, table.seq),
    staffOfShop('price_sets_staff', table.shopId, table.setBy),
  ],
);
