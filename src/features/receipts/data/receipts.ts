import type {Page, Receipt} from '@ayar/core/api/records';
import {type InfiniteData, type QueryClient, useQueryClient} from '@tanstack/react-query';

import {refresh, useApiQuery} from '@/api/queries';

/** The freshest copy of a receipt that this phone has seen, by itself or in any list. */
export function findSeenReceipt(queryClient: QueryClient, matches: (receipt: Receipt) => boolean): Receipt | undefined {
  return queryClient
    .getQueryCache()
    .getAll()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({queryKey: [name], state: {data}}) => {
      if (name === 'getReceipt') return (data as Receipt | undefined) ?? [];
      const {pages = []} = (data ?? {}) as Partial<InfiniteData<Page<{receipt?: Receipt}>>>;
      return pages.flatMap(page => page.items.flatMap(item => item.receipt ?? []));
    })
    .find(matches);
}

export function useReceipt(id: string) {
  const queryClient = useQueryClient();
  const query = useApiQuery('getReceipt', {params: {id}});
  return {
    query,
    receipt:
      query.isFetchedAfterMount && query.isSuccess ? query.data : findSeenReceipt(queryClient, seen => seen.id === id),
  };
}

export function noteIssued(queryClient: QueryClient, receipt: Receipt): void {
  queryClient.setQueryData(['getReceipt', {params: {id: receipt.id}}], receipt);
  void refresh(queryClient, ['clients', 'ledger']);
}
