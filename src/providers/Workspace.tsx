import type {Account} from '@ayar/core/api/records';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {type PropsWithChildren, useEffect, useState} from 'react';
import {View} from 'react-native';

import {callerOn} from '@/api/call';
import {Unreachable} from '@/api/client';
import {Spinner} from '@/components/ui';
import {DirectoryContext} from '@/features/clients/data/clients';
import {openDirectory} from '@/features/clients/data/directorySync';
import {noteHolder, openCopy} from '@/features/offline/data/copy';
import {keepQueries} from '@/features/offline/data/keptQueries';
import {openDesk} from '@/features/receipts/data/saving';
import {type Services, useServices} from '@/services';
import {useConnection} from '@/store/connection';
import {AccountContext} from '@/store/session';

const MINUTE_MS = 60_000;

const holderNow = (account: Account) => ({account, lastContactAt: useConnection.getState().lastContactAt ?? 0});

async function openWorkspace(services: Services, account: Account) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5_000,
        gcTime: Infinity,
        retry: (failures, error) => error instanceof Unreachable && failures < 2,
      },
      // A write fails at once when offline. Paused, it would go out later by itself.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  const copy = await openCopy(services, holderNow(account));
  const directory = openDirectory(callerOn(services.backend), copy);
  await Promise.all([keepQueries(queryClient, copy), openDesk(services, account.staff.uid), directory.restored]);
  return {queryClient, copy, directory};
}

/** One staff member's view of the books: their offline copy, and the caches that are filled from it. */
export function Workspace({account, children}: PropsWithChildren<{account: Account}>) {
  const services = useServices();
  const [signedIn] = useState(account);
  const [opened, setOpened] = useState<Awaited<ReturnType<typeof openWorkspace>>>();
  useEffect(() => void openWorkspace(services, signedIn).then(setOpened), [services, signedIn]);

  const contactMinute = useConnection(state => Math.floor((state.lastContactAt ?? 0) / MINUTE_MS));
  useEffect(() => void (opened && noteHolder(opened.copy, holderNow(account))), [opened, account, contactMinute]);

  if (!opened) {
    return (
      <View className="flex-1 justify-center">
        <Spinner />
      </View>
    );
  }
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={opened.queryClient}>
        <DirectoryContext value={opened.directory}>{children}</DirectoryContext>
      </QueryClientProvider>
    </AccountContext>
  );
}
