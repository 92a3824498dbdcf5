import {useQuery} from '@tanstack/react-query';
import {createContext, useContext, useSyncExternalStore} from 'react';

import {useApiQuery} from '@/api/queries';

import type {Comparison} from '../domain/order';
import type {SyncedDirectory} from './directorySync';

export const DirectoryContext = createContext<SyncedDirectory | null>(null);

/** The directory, and the query that refreshes it. */
export function useDirectory() {
  const synced = useContext(DirectoryContext);
  if (!synced) throw new Error('Nobody is signed in');
  const query = useQuery({
    queryKey: ['getClientChanges'],
    queryFn: () => synced.sync().then(() => true),
    meta: {keepsItself: true},
  });
  return {...synced, query};
}

export function useListings(compare?: Comparison) {
  const {directory, isLoaded, query} = useDirectory();
  const listings = useSyncExternalStore(directory.subscribe, () => directory.sorted(compare));
  const {error, isFetching, refetch} = query;
  return {listings, query: {error, isFetching, refetch, data: isLoaded() || undefined}};
}

/** A client from the directory. The server is asked directly only for one that has not arrived there yet. */
export function useClient(id: string | null | undefined) {
  const {directory} = useDirectory();
  const listed = useSyncExternalStore(directory.subscribe, () => (id ? directory.get(id) : undefined));
  const query = useApiQuery('getClient', {params: {id: id ?? ''}}, {enabled: Boolean(id) && !listed});
  return {client: listed ?? (query.isError ? undefined : query.data), query};
}

/** The one or two clients of a receipt, as they stand now. */
export function useParties({clientId, toClientId}: {clientId?: string | null; toClientId?: string | null}) {
  const parties = [useClient(clientId).client, useClient(toClientId).client].flatMap(client => client ?? []);
  return {parties, complete: parties.length === (toClientId ? 2 : 1)};
}
