import type {Correction} from '@ayar/core/api/records';
import {disputesFor} from '@ayar/core/ledger/corrections';
import {can} from '@ayar/core/roles';
import {eq, not} from 'drizzle-orm';

import type {Caller} from '../auth/caller';
import type {Context} from '../context';
import {allPages} from '../db/paging';
import {corrections} from '../db/schema';
import type {Api} from '../http/api';
import {readTeam} from '../staff/members';
import {isPending, readCorrection, readCorrections} from './queries';
import {decideCorrection, requestCorrection} from './writes';

const visibleTo = ({staff}: Caller) =>
  can(staff.role, 'decideCorrections') ? undefined : eq(corrections.requestedBy, staff.uid);

export function correctionRoutes(api: Api, context: Context): void {
  api.handle('requestCorrection', ({caller, body}) => requestCorrection(context, caller, body));
  api.handle('decideCorrection', ({caller, params, body}) => decideCorrection(context, caller, params.id, body));

  api.handle('listCorrections', ({caller, query: {status, ...page}}) => {
    const withStatus = status === 'decided' ? not(isPending) : status && eq(corrections.status, status);
    return readCorrections(context, caller.shop.id, {...page, order: 'newest'}, withStatus, visibleTo(caller));
  });

  api.handle('getDisputes', async ({caller: {shop, staff}}) => {
    const pending: Correction[] = [];
    for await (const batch of allPages(page => readCorrections(context, shop.id, page, isPending)))
      pending.push(...batch);
    return disputesFor(staff, pending, await readTeam(context.db, shop.id));
  });

  api.handle('getCorrection', ({caller, params}) =>
    readCorrection(context, caller.shop.id, params.id, visibleTo(caller)),
  );
}
