import {Refusal} from '@ayar/core/refusal';
import {useMemo} from 'react';

import {useCommonWords} from '@/i18n/common';
import {useServices} from '@/services';
import {useConnection} from '@/store/connection';
import {useLanguage, usePreferences} from '@/store/preferences';
import {endSession, useSession} from '@/store/session';

import type {Backend} from './backend';
import {type Call, clientFor, Refused, type Sender, Unreachable} from './client';

export const currentSender = (): Sender => ({
  token: useSession.getState().token ?? undefined,
  language: usePreferences.getState().language,
});

/** Calls the server as whoever is signed in, and learns from each answer whether it is there and the session stands. */
export const callerOn =
  (backend: Backend): Call =>
  async (name, ...input) => {
    const sender = currentSender();
    const ofThisSession = () => name !== 'health' && sender.token === useSession.getState().token;
    try {
      const reply = await clientFor(backend, sender)(name, ...input);
      useConnection.setState({reachable: true, ...(ofThisSession() && {lastContactAt: Date.now()})});
      return reply;
    } catch (error) {
      useConnection.setState({reachable: error instanceof Refused});
      if (error instanceof Refused && error.status === 401 && ofThisSession()) {
        endSession(error.code === 'session_revoked' ? 'revoked' : 'expired');
      }
      throw error;
    }
  };

export function useCall(): Call {
  const {backend} = useServices();
  return useMemo(() => callerOn(backend), [backend]);
}

/** Puts any failure into words. The server's own message shows as it is. */
export function useExplain(): (error: unknown) => string {
  const common = useCommonWords();
  const language = useLanguage();
  return error => {
    if (error instanceof Refusal) return error.messageIn(language);
    if (error instanceof Refused) return error.message;
    return common(error instanceof Unreachable ? 'unreachable' : 'failed');
  };
}
