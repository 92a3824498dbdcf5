import {sql} from 'drizzle-orm';
import {type ExtraConfigColumn, type IndexBuilderOn, primaryKey} from 'drizzle-orm/pg-core';

// A table is read by id or as a list. Each of these two serves one of those and is useless for the other, so that
// PostgreSQL cannot pick the wrong one while its statistics are missing or old.

export const idWithinShop = (table: {id: ExtraConfigColumn; shopId: ExtraConfigColumn}) =>
  primaryKey({columns: [table.id, table.shopId]});

/** It holds every row, but only a query that puts a bound on `by` can use it. */
export const listIndex = (index: IndexBuilderOn, shopId: ExtraConfigColumn, by: ExtraConfigColumn) =>
  index.on(shopId, by).where(sql`${by} is not null`);
