import {Refusal} from '@ayar/core/refusal';
import {and, eq, not} from 'drizzle-orm';

import type {Context} from '../context';
import {transaction} from '../db/database';
import {shopRecord, staffRecord} from '../db/records';
import {sessions, shops, staff} from '../db/schema';
import type {Api} from '../http/api';
import {limitByAddress, limitGuesses} from '../http/limits';
import {withShopLock} from '../shop/lock';
import {changeMember} from '../staff/members';
import {hashPassword, passwordMatches} from './passwords';
import {startSession} from './sessions';

const SIGN_INS_PER_MINUTE = 300;

export function authRoutes(api: Api, context: Context): void {
  const {db, clock} = context;
  const countSignIn = limitByAddress(db, 'sign-in', SIGN_INS_PER_MINUTE);
  const guarded = limitGuesses(db);

  async function accountWith(email: string, password: string, address: string | undefined) {
    const [account] = await db
      .select({staff: staffRecord, shop: shopRecord, passwordHash: staff.passwordHash})
      .from(staff)
      .innerJoin(shops, eq(shops.id, staff.shopId))
      .where(and(eq(staff.email, email), staff.active, not(shops.suspended)));
    return (await guarded(email, address, () => passwordMatches(account?.passwordHash, password)))
      ? account
      : undefined;
  }

  api.open('signIn', async ({body: {email, password}, request}) => {
    await countSignIn(request.ip);
    const account = await accountWith(email, password, request.ip);
    if (!account) throw new Refusal('bad_credentials');
    const token = await transaction(db, async tx => {
      // A password reset while this one was being checked must not leave a session behind.
      const [unchanged] = await tx
        .select({uid: staff.uid})
        .from(staff)
        .where(and(eq(staff.email, email), staff.active, eq(staff.passwordHash, account.passwordHash)))
        .for('share');
      if (!unchanged) throw new Refusal('bad_credentials');
      return startSession(tx, account.staff, clock());
    });
    return {token, staff: account.staff, shop: account.shop};
  });

  api.handle('signOut', async ({caller}) => {
    await db.update(sessions).set({revoked: true}).where(eq(sessions.tokenHash, caller.tokenHash));
  });

  api.handle('getMe', ({caller}) => ({staff: caller.staff, shop: caller.shop}));

  api.handle('updateMe', async ({caller, request, body: {language, password, currentPassword = ''}}) => {
    if (password && !(await accountWith(caller.staff.email, currentPassword, request.ip)))
      throw new Refusal('wrong_password');
    const passwordHash = password && (await hashPassword(password));
    return withShopLock(context, caller, writing =>
      changeMember(writing, caller.staff.uid, {language, passwordHash}, caller.tokenHash),
    );
  });
}
