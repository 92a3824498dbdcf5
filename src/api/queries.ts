import type {Topic} from '@ayar/core/api/events';
import type {Page} from '@ayar/core/api/records';
import {type Input, type Reply, type RouteName, routeOf} from '@ayar/core/api/routes';
import {LIMITS} from '@ayar/core/limits';
import {type QueryClient, useInfiniteQuery, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo, useRef} from 'react';
import {v4 as uuid} from 'uuid';

import {useCall} from './call';
import {type Call, type InputArgument, Refused} from './client';

type ListName = {[Name in RouteName]: Reply<Name> extends Page<unknown> ? Name : never}[RouteName];
type ItemOf<Name extends ListName> = Reply<Name> extends Page<infer Item> ? Item : never;

const send = <Name extends RouteName>(call: Call, name: Name, input: unknown) =>
  call(name, ...([input] as InputArgument<Name>));

const readPage = <Name extends ListName>(
  call: Call,
  name: Name,
  input: Input<Name>,
  paging: {cursor?: string; limit?: number},
) =>
  send(call, name, {...input, query: {...(input as {query?: object}).query, ...paging}}) as Promise<
    Reply<Name> & Page<ItemOf<Name>>
  >;

/** Refetches whatever reads one of `topics`. Every query's key starts with its route's name. */
export async function refresh(queryClient: QueryClient, topics: readonly Topic[]): Promise<void> {
  const readers = queryClient
    .getQueryCache()
    .getAll()
    .filter(({queryKey: [name]}) => routeOf(name as RouteName).reads?.some(topic => topics.includes(topic)));
  // A first load is waited for and not restarted, and it may have been answered before the change.
  const loading = readers.filter(({state}) => state.data === undefined && state.fetchStatus === 'fetching');
  for (const queries of [readers, loading])
    await queryClient.invalidateQueries({predicate: query => queries.includes(query)});
}

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number;
}

export function useApiQuery<Name extends RouteName>(name: Name, input: Input<Name>, options: ReadOptions = {}) {
  const call = useCall();
  return useQuery({queryKey: [name, input], queryFn: () => send(call, name, input), ...options});
}

/** A list that loads page by page. `head` is the first page, which carries any totals. */
export function useApiPages<Name extends ListName>(name: Name, input: Input<Name>, options: ReadOptions = {}) {
  const call = useCall();
  const query = useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    queryFn: ({pageParam: cursor}) => readPage(call, name, input, {cursor: cursor || undefined}),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page): ItemOf<Name>[] => page.items) ?? [], [pages]);
  return {query, items, head: pages?.[0]};
}

/** Reads a whole list, for a file. */
export async function readAll<Name extends ListName>(
  call: Call,
  name: Name,
  input: Input<Name>,
  onProgress: (count: number) => void,
) {
  const limit = LIMITS.page.max;
  const head = await readPage(call, name, input, {limit});
  const items: ItemOf<Name>[] = [...head.items];
  let last = head;
  while (last.nextCursor) {
    onProgress(items.length);
    last = await readPage(call, name, input, {limit, cursor: last.nextCursor});
    items.push(...last.items);
  }
  // Lists for files run oldest first, so the last page's totals cover exactly the rows that were read.
  return {...last, items};
}

/** A write. It is sent once, never queued, and refreshes what it changed. A retry reuses its idempotency key. */
export function useApiMutation<Name extends RouteName>(name: Name, onSuccess?: (reply: Reply<Name>) => void) {
  const call = useCall();
  const queryClient = useQueryClient();
  const attempt = useRef<{key?: string; sending?: boolean}>({}).current;
  const {key: keyed, changes = []} = routeOf(name);

  const {mutate, isPending, error, reset, variables} = useMutation({
    mutationFn: (input: Input<Name>) => send(call, name, {...input, key: keyed && (attempt.key ??= uuid())}),
    onSuccess,
    onSettled(_, failure) {
      attempt.sending = false;
      if (!failure || (failure instanceof Refused && failure.code === 'idempotency_mismatch')) attempt.key = undefined;
      void refresh(queryClient, changes);
    },
  });

  function run(input: Input<Name>) {
    // A second tap can land before the button has been drawn as busy.
    if (attempt.sending) return;
    attempt.sending = true;
    mutate(input);
  }
  return {run, busy: isPending, error, reset, sent: variables};
}
