import {newReceipt} from '@ayar/core/api/requests';
import {readToken} from '@ayar/core/codes';
import {eq} from 'drizzle-orm';

import {readClient} from '../clients/queries';
import type {Context} from '../context';
import {mapPage} from '../db/paging';
import {receipts} from '../db/schema';
import type {Api} from '../http/api';
import {readJournal, spanOf} from '../ledger/journal';
import {issueReceipt, settleKey} from './issue';
import {findReceipt, readReceipt} from './queries';

const parties = newReceipt.pick({clientId: true, toClientId: true});

export function receiptRoutes(api: Api, context: Context): void {
  api.handle(
    'issueReceipt',
    ({caller, body, key}) => issueReceipt(context, caller, body, key),
    body => parties.safeParse(body).data,
  );

  api.handle('settleReceipt', async ({caller, body}) => ({
    receipt: await settleKey(context, caller.shop.id, body.key),
  }));

  api.handle('getReceipt', ({caller, params}) => readReceipt(context, caller.shop.id, params.id));

  api.handle('listReceipts', async ({caller, query: {number, token, ...query}}) => {
    const shopId = caller.shop.id;
    if (number || token) {
      const receipt = await findReceipt(
        context,
        eq(receipts.shopId, shopId),
        number ? eq(receipts.number, number) : undefined,
        token ? eq(receipts.verifyToken, readToken(token) ?? '') : undefined,
      );
      return {items: receipt ? [receipt] : [], nextCursor: null};
    }
    if (query.clientId) await readClient(context.db, shopId, query.clientId);
    const span = await spanOf(context.db, caller, query);
    return mapPage(
      await readJournal(context, shopId, {...query, span, kind: 'receipt', order: 'newest'}),
      row => row.entry.receipt,
    );
  });
}
