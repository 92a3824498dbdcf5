import type {PriceSet} from '@ayar/core/api/records';
import type {Day} from '@ayar/core/text/calendar';
import {and, desc, eq, gt, lte} from 'drizzle-orm';

import type {Queries} from '../db/database';
import {type PageRequest, readPage} from '../db/paging';
import {priceSetRecord} from '../db/records';
import {priceSets} from '../db/schema';

export async function findPriceSet(db: Queries, shopId: string, id: string): Promise<PriceSet | undefined> {
  const [set] = await db
    .select(priceSetRecord)
    .from(priceSets)
    .where(and(eq(priceSets.shopId, shopId), eq(priceSets.id, id)));
  return set;
}

export async function lastPricesBy(db: Queries, shopId: string, day: Day): Promise<PriceSet | null> {
  const [set] = await db
    .select(priceSetRecord)
    .from(priceSets)
    .where(and(eq(priceSets.shopId, shopId), lte(priceSets.date, day)))
    .orderBy(desc(priceSets.date), desc(priceSets.seq))
    .limit(1);
  return set ?? null;
}

export const dailyPricesAfter = (db: Queries, shopId: string, day: Day): Promise<PriceSet[]> =>
  db
    .selectDistinctOn([priceSets.date], priceSetRecord)
    .from(priceSets)
    .where(and(eq(priceSets.shopId, shopId), gt(priceSets.date, day)))
    .orderBy(priceSets.date, desc(priceSets.seq));

export const readPriceSets = (db: Queries, shopId: string, page: PageRequest) =>
  readPage(db.select({cursor: priceSets.seq, item: priceSetRecord}).from(priceSets), {
    ...page,
    by: priceSets.seq,
    where: eq(priceSets.shopId, shopId),
  });
