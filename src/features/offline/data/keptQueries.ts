import {type DehydratedState, hydrate, type InfiniteData, type Query, type QueryClient} from '@tanstack/react-query';

import type {OfflineCopy} from './copy';

type KeptQuery = DehydratedState['queries'][number];

const PREFIX = 'query.';
const MOST_QUERIES = 300;
/** Keeps even a list of ten-line receipts with long notes under Android's 2 MB for one value. */
const MOST_PAGES = 4;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data;

function keptFormOf({queryKey, queryHash, state}: Query): KeptQuery {
  const {data} = state;
  const kept = isPaged(data)
    ? {pages: data.pages.slice(0, MOST_PAGES), pageParams: data.pageParams.slice(0, MOST_PAGES)}
    : data;
  return {queryKey, queryHash, dehydratedAt: Date.now(), state: {...state, data: kept, isInvalidated: true}};
}

/**
 * Loads the answers kept on this phone, and keeps each new one under a key of its own. React Query's persister puts
 * the whole cache in one value, which Android could not read back.
 */
export async function keepQueries(queryClient: QueryClient, copy: OfflineCopy): Promise<void> {
  const names = await copy.namesStarting(PREFIX);
  const queries = (await Promise.all(names.map(name => copy.read<KeptQuery>(name))))
    .flatMap(query => query ?? [])
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MOST_QUERIES);
  hydrate(queryClient, {queries, mutations: []});
  const kept = new Set(queries.map(query => PREFIX + query.queryHash));
  void copy.remove(names.filter(name => !kept.has(name)));

  queryClient.getQueryCache().subscribe(event => {
    const query = event.query as Query;
    if (event.type === 'updated' && event.action.type === 'success' && !query.meta?.keepsItself) {
      void copy.write(PREFIX + query.queryHash, keptFormOf(query));
    }
  });
}
