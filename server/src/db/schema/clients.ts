import {sql} from 'drizzle-orm';
import {boolean, check, index, integer, pgTable, primaryKey, text, unique, uuid} from 'drizzle-orm/pg-core';

import {amounts, instant, revision} from './columns';
import {shopId} from './shops';

export const clients = pgTable(
  'clients',
  {
    shopId: shopId(),
    id: uuid().notNull().defaultRandom(),
    code: integer().notNull(),
    name: text().notNull(),
    phone: text(),
    note: text(),
    archived: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    lastReceiptAt: instant(),
    balances: amounts(),
    revision: revision(),
  },
  table => [
    primaryKey({columns: [table.shopId, table.id]}),
    unique('clients_code').on(table.shopId, table.code),
    index().on(table.shopId, table.revision),
    check('balances_not_negative', sql`0 <= all(${table.balances})`),
  ],
);

/** Tells other phones to drop a deleted client from their directory. */
export const deletedClients = pgTable(
  'deleted_clients',
  {shopId: shopId(), revision: revision(), id: uuid().notNull()},
  table => [primaryKey({columns: [table.shopId, table.revision]})],
);
