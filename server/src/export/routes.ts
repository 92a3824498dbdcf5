import {pipeline} from 'node:stream/promises';

import {deedOf} from '@ayar/core/api/activity';
import {Refusal} from '@ayar/core/refusal';

import {logActivity} from '../activity/log';
import type {Context} from '../context';
import {snapshot} from '../db/database';
import type {Api} from '../http/api';
import {withShopLock} from '../shop/lock';
import {exportDocument} from './document';

/** Each download holds a database connection for as long as the phone takes, and cashiers need the rest. */
const AT_ONCE = 4;
const SILENCE_MS = 45_000;

export function exportRoutes(api: Api, context: Context): void {
  let running = 0;

  api.handle('exportAll', async ({caller, response}) => {
    if (running >= AT_ONCE) throw new Refusal('too_many_requests');
    running += 1;
    try {
      await withShopLock(context, caller, writing => logActivity(writing, deedOf('shop.exported', caller.shop)));
      await snapshot(context.db, tx => {
        response.attachment(`ayar-${caller.today}.json`).setTimeout(SILENCE_MS);
        return pipeline(exportDocument({...context, db: tx}, caller.shop.id, caller.now), response);
      });
    } finally {
      running -= 1;
    }
  });
}
