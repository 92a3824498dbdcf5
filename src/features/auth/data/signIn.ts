import {callerOn} from '@/api/call';
import {Refused, Unreachable} from '@/api/client';
import {holderOfCopy, wipeCopy} from '@/features/offline/data/copy';
import {keepVerifier, matchesVerifier, tryPassword} from '@/features/offline/data/verifier';
import type {Services} from '@/services';
import {useConnection} from '@/store/connection';
import {prefer, usePreferences} from '@/store/preferences';
import {beginSession, endSession} from '@/store/session';

export interface Credentials {
  email: string;
  password: string;
}

export class WrongOfflinePassword extends Error {
  readonly triesLeft: number;

  constructor(triesLeft: number) {
    super('The password does not open the offline copy');
    this.triesLeft = triesLeft;
  }
}

/** Signs in. With the server away, the last user's password opens the offline copy instead, read-only. */
export async function signIn(services: Services, {email, password}: Credentials): Promise<void> {
  const {backend, keychain} = services;
  try {
    const {token, ...account} = await callerOn(backend)('signIn', {body: {email, password}});
    prefer({email, ...(!usePreferences.getState().languageUnsaved && {language: account.staff.language})});
    useConnection.setState({lastContactAt: Date.now()});
    beginSession(account, token);
    void keepVerifier(keychain, account.staff.uid, password);
  } catch (error) {
    const holder = await holderOfCopy(services);
    if (holder?.account.staff.email !== email) throw error;
    const {uid} = holder.account.staff;

    // The server turned down the password that last worked: the account was disabled, or its password reset.
    const turnedDown = error instanceof Refused && error.code === 'bad_credentials';
    if (turnedDown && (await matchesVerifier(keychain, uid, password))) await wipeCopy(services);

    const tried = error instanceof Unreachable && (await tryPassword(keychain, uid, password));
    if (!tried) throw error;
    if (!tried.right) {
      if (tried.triesLeft === 0) await wipeCopy(services);
      throw new WrongOfflinePassword(tried.triesLeft);
    }
    useConnection.setState({lastContactAt: holder.lastContactAt});
    beginSession(holder.account, null);
  }
}

/** Signs out at once. If the server cannot be told, the token is still gone from the phone, and expires by itself. */
export function signOut({backend}: Services): void {
  void callerOn(backend)('signOut').catch(() => undefined);
  endSession('signedOut');
}
