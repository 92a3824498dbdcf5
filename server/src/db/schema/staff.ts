import type {Notice} from '@ayar/core/api/events';
import {ROLES} from '@ayar/core/roles';
import {LANGUAGES} from '@ayar/core/text/language';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

import {instant, revision} from './columns';
import {shopId} from './shops';

export const staff = pgTable(
  'staff',
  {
    shopId: shopId(),
    uid: uuid('id').notNull().defaultRandom(),
    seq: revision(),
    name: text().notNull(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    role: text({enum: ROLES}).notNull(),
    active: boolean().notNull().default(true),
    language: text({enum: LANGUAGES}).notNull().default('en'),
  },
  table => [primaryKey({columns: [table.shopId, table.uid]})],
);

export const staffOfShop = (name: string, shop: AnyPgColumn, member: AnyPgColumn) =>
  foreignKey({name, columns: [shop, member], foreignColumns: [staff.shopId, staff.uid]});

const member = () => ({shopId: uuid().notNull(), staffId: uuid().notNull()});

export const sessions = pgTable(
  'sessions',
  {
    ...member(),
    tokenHash: text().primaryKey(),
    expiresAt: instant().notNull(),
    revoked: boolean().notNull().default(false),
  },
  table => [staffOfShop('sessions_staff', table.shopId, table.staffId), index().on(table.shopId, table.staffId)],
);

export const devices = pgTable(
  'devices',
  {
    ...member(),
    deviceToken: text().notNull(),
    platform: text().notNull(),
    registeredAt: instant().notNull(),
    seenSeq: revision(),
  },
  table => [
    primaryKey({columns: [table.shopId, table.staffId, table.deviceToken]}),
    staffOfShop('devices_staff', table.shopId, table.staffId),
  ],
);

export const notices = pgTable(
  'notices',
  {...member(), seq: revision(), notice: jsonb().$type<Notice>().notNull()},
  table => [
    primaryKey({columns: [table.shopId, table.staffId, table.seq]}),
    staffOfShop('notices_staff', table.shopId, table.staffId),
  ],
);

/** The layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
