import {deedOf} from '@ayar/core/api/activity';

import {logActivity} from '../activity/log';
import {hashPassword} from '../auth/passwords';
import {revokeSessions} from '../auth/sessions';
import type {Context} from '../context';
import type {Api} from '../http/api';
import {withShopLock} from '../shop/lock';
import {addMember, changeMember, readMember, readStaff} from './members';

export function staffRoutes(api: Api, context: Context): void {
  api.handle('listStaff', ({caller, query}) => readStaff(context.db, caller.shop.id, {...query, order: 'oldest'}));

  api.handle('addStaff', async ({caller, body: {password, language = caller.staff.language, ...details}}) => {
    const passwordHash = await hashPassword(password);
    return withShopLock(context, caller, writing => addMember(writing, {...details, language, passwordHash}));
  });

  api.handle('updateStaff', async ({caller, params, body: {password, ...changes}}) => {
    const passwordHash = password && (await hashPassword(password));
    return withShopLock(context, caller, writing =>
      changeMember(writing, params.uid, {...changes, passwordHash}, caller.tokenHash),
    );
  });

  api.handle('signOutStaff', ({caller, params}) =>
    withShopLock(context, caller, async writing => {
      const member = await readMember(writing.tx, writing.shopId, params.uid);
      await revokeSessions(writing.tx, member, caller.tokenHash);
      await logActivity(writing, deedOf('staff.signedOut', member));
    }),
  );
}
