import {deedOf} from '@ayar/core/api/activity';
import {eq} from 'drizzle-orm';

import {logActivity, readActivity} from '../activity/log';
import type {Context} from '../context';
import {theRow} from '../db/database';
import {shopRecord} from '../db/records';
import {shops} from '../db/schema';
import type {Api} from '../http/api';
import {withShopLock} from './lock';

export function shopRoutes(api: Api, context: Context): void {
  api.handle('getShop', ({caller}) => caller.shop);

  api.handle('updateShop', ({caller, body}) =>
    withShopLock(context, caller, async (writing, {shop: before}) => {
      const after = theRow(
        await writing.tx
          .update(shops)
          .set({name: before.name, ...body})
          .where(eq(shops.id, before.id))
          .returning(shopRecord),
      );
      await logActivity(writing, deedOf('shop.changed', after, {before, after}));
      return after;
    }),
  );

  api.handle('listActivity', ({caller, query}) =>
    readActivity(context.db, caller.shop.id, {...query, order: 'newest'}),
  );
}
