import {create} from 'zustand';

import {useSession} from './session';

interface Connection {
  reachable: boolean;
  /** When the server last accepted this person's session, by the phone's clock. */
  lastContactAt: number | null;
}

export const useConnection = create<Connection>(() => ({reachable: true, lastContactAt: null}));

/** Whether the books can be read live and written to. */
export function useOnline(): boolean {
  const reachable = useConnection(state => state.reachable);
  return useSession(state => state.token !== null) && reachable;
}
