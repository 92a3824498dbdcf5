import {PRICE_CHART_DAYS} from '@ayar/core/api/routes';
import type {Spot} from '@ayar/core/ledger/prices';
import {planPrices, todaysPricesOf} from '@ayar/core/ledger/priceSets';
import {shiftDay} from '@ayar/core/text/calendar';
import {eq} from 'drizzle-orm';

import type {Context} from '../context';
import {theRow} from '../db/database';
import {priceSetRecord} from '../db/records';
import {priceSets, shops} from '../db/schema';
import type {Api} from '../http/api';
import {withShopLock} from '../shop/lock';
import {dailyPricesAfter, readPriceSets} from './queries';

export function priceRoutes(api: Api, context: Context, quoteSpot: () => Promise<Spot>): void {
  const {db} = context;

  api.handle('getTodaysPrices', ({caller}) => todaysPricesOf(caller));
  api.handle('getSpot', quoteSpot);
  api.handle('listPrices', ({caller, query}) => readPriceSets(db, caller.shop.id, {...query, order: 'newest'}));
  api.handle('getDailyPrices', async ({caller}) => ({
    items: await dailyPricesAfter(db, caller.shop.id, shiftDay(caller.today, -PRICE_CHART_DAYS)),
  }));

  api.handle('setPrices', ({caller, body}) =>
    withShopLock(context, caller, async ({tx, shopId, seq, now}, {shop, staff, today}) => {
      const stamp = {shopId, seq, at: now, date: today, source: body.source, setBy: staff.uid, setByName: staff.name};
      const set = theRow(
        await tx
          .insert(priceSets)
          .values({...planPrices(body, shop.mithqalGrams), ...stamp})
          .returning(priceSetRecord),
      );
      await tx.update(shops).set({latestPriceSetId: set.id}).where(eq(shops.id, shopId));
      return set;
    }),
  );
}
