import {ACTIONS, type Activity, PAPERS} from '@ayar/core/api/records';
import {FIRST_CLIENT_CODE} from '@ayar/core/codes';
import {boolean, date, integer, jsonb, numeric, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

import {amounts, instant, revision} from './columns';

/** Every write to a shop's data first updates the shop's row, so one shop's writes queue and cannot deadlock. */
export const shops = pgTable('shops', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  phone: text(),
  address: text(),
  timeZone: text().notNull(),
  mithqalGrams: numeric().notNull().default('5'),
  defaultPaper: text({enum: PAPERS}).notNull().default('80mm'),
  suspended: boolean().notNull().default(false),
  createdAt: instant().notNull(),
  nextReceiptNo: integer().notNull().default(1),
  nextClientCode: integer().notNull().default(FIRST_CLIENT_CODE),
  latestPriceSetId: uuid(),
  edition: uuid().notNull().defaultRandom(),
  /** Rises by two with each write, which may need a value for each of two clients or two entries. */
  revision: revision().default(0),
  /** Rises with every write but a plain receipt, so a receipt can tell that what it read still holds. */
  termsVersion: revision().default(0),
  lastEntryAt: instant(),
  lastEntryDay: date(),
  stock: amounts(),
  owed: amounts(),
});

export const shopId = () =>
  uuid()
    .notNull()
    .references(() => shops.id);

export const activity = pgTable(
  'activity',
  {
    shopId: shopId(),
    seq: revision(),
    id: uuid().notNull().defaultRandom(),
    at: instant().notNull(),
    by: uuid('staff_id'),
    byName: text('staff_name'),
    action: text({enum: ACTIONS}).notNull(),
    subjectId: uuid().notNull(),
    subjectName: text().notNull(),
    changes: jsonb().$type<Activity['changes']>().notNull(),
  },
  table => [primaryKey({columns: [table.shopId, table.seq]})],
);

/** A row without a record is a key that was settled before anything was saved under it. */
export const requestKeys = pgTable(
  'request_keys',
  {shopId: uuid().notNull(), key: uuid().notNull(), fingerprint: text(), recordId: uuid()},
  table => [primaryKey({columns: [table.shopId, table.key]})],
);
