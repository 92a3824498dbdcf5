import {sql} from 'drizzle-orm';
import {boolean, check, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';

import {amounts, instant, revision} from './columns';
import {idWithinShop, listIndex} from './indexes';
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
    idWithinShop(table),
    listIndex(uniqueIndex('clients_code'), table.shopId, table.code),
    listIndex(index(), table.shopId, table.revision),
    check('balances_not_negative', sql`0 <= all(${table.balances})`),
  ],
);

/** Tells other phones to drop a deleted client from their directory. */
export const deletedClients = pgTable(
  'deleted_clients',
  {shopId: shopId(), revision: revision(), id: uuid().notNull()},
  table => [primaryKey({columns: [table.shopId, table.revision]})],
);
