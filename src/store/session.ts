import type {Account} from '@ayar/core/api/records';
import {can, type Permission} from '@ayar/core/roles';
import {createContext, useContext} from 'react';
import {create} from 'zustand';

export type Ending = 'signedOut' | 'expired' | 'revoked' | 'serverBack' | 'copyExpired';

interface Session {
  account: Account | null;
  /** Held in memory only. Null while the offline copy is open without the server. */
  token: string | null;
  /** Why the last session ended. */
  ending: Ending | null;
}

export const useSession = create<Session>(() => ({account: null, token: null, ending: null}));

export const beginSession = (account: Account, token: string | null): void =>
  useSession.setState({account, token, ending: null});

export const endSession = (ending: Ending): void => useSession.setState({account: null, token: null, ending});

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('Nobody is signed in');
  return account;
}

export const useCan = (permission: Permission): boolean => can(useAccount().staff.role, permission);
