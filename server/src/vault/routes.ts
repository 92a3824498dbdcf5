import {vaultOf} from '@ayar/core/ledger/totals';
import {eq, sql} from 'drizzle-orm';

import type {Context} from '../context';
import {theRow} from '../db/database';
import {shops, vaultMovements} from '../db/schema';
import type {Api} from '../http/api';
import {fingerprintOf, oncePerKey} from '../shop/keys';
import {withShopLock} from '../shop/lock';
import {addMovement, readMovements} from './movements';

export function vaultRoutes(api: Api, context: Context): void {
  const {db} = context;

  api.handle('getVault', async ({caller}) => {
    const {stock, owed} = theRow(
      await db.select({stock: shops.stock, owed: shops.owed}).from(shops).where(eq(shops.id, caller.shop.id)),
    );
    return vaultOf(stock, owed);
  });

  api.handle('listMovements', ({caller, query: {asset, ...page}}) =>
    readMovements(
      db,
      caller.shop.id,
      {...page, order: 'newest'},
      asset && sql`${vaultMovements.line} ->> 'asset' = ${asset}`,
    ),
  );

  api.handle('addMovement', ({caller, body, key}) =>
    withShopLock(context, caller, (writing, locked) =>
      oncePerKey(
        writing,
        {key, fingerprint: fingerprintOf('addMovement', body)},
        {
          create: () => addMovement(writing, locked, body),
          read: async id =>
            theRow(
              (await readMovements(writing.tx, writing.shopId, {limit: 1, order: 'newest'}, eq(vaultMovements.id, id)))
                .items,
            ),
        },
      ),
    ),
  );
}
