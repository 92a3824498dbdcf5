import {pipeline} from 'node:stream/promises';

import {deedOf} from '@ayar/core/api/activity';
import {Refusal} from '@ayar/core/refusal';
import type {Response} from 'express';

import {logActivity} from '../activity/log';
import type {Context} from '../context';
import {snapshot} from '../db/database';
import type {Api} from '../http/api';
import {withShopLock} from '../shop/lock';
import {exportDocument} from './document';

/** Each download holds a database connection for as long as the phone takes, and cashiers need the rest. */
const SHARE_OF_CONNECTIONS = 1 / 4;
const SILENCE_MS = 45_000;

export function exportRoutes(api: Api, context: Context): void {
  const atOnce = Math.ceil(context.db.$client.options.max * SHARE_OF_CONNECTIONS);
  const downloads = new Map<string, Response>();

  api.handle('exportAll', async ({caller, response}) => {
    const {shop} = caller;
    // A shop has one turn. Its newest download wins, since the one before it has most likely lost its phone.
    downloads.get(shop.id)?.destroy();
    if (!downloads.has(shop.id) && downloads.size >= atOnce) throw new Refusal('too_many_requests');
    downloads.set(shop.id, response);
    try {
      await withShopLock(context, caller, writing => logActivity(writing, deedOf('shop.exported', shop)));
      await snapshot(context.db, tx => {
        response.attachment(`ayar-${caller.today}.json`).setTimeout(SILENCE_MS);
        return pipeline(exportDocument({...context, db: tx}, shop.id, caller.now), response);
      });
    } finally {
      if (downloads.get(shop.id) === response) downloads.delete(shop.id);
    }
  });
}
