import type {Client} from '@ayar/core/api/records';
import {dotted} from '@ayar/core/text/figures';
import {useNavigation} from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useCallback, useMemo, useState} from 'react';

import {SearchField} from '@/components/form';
import {Button, ChipButton, List, Row, Rows, Screen, Sheet, Spread, SwitchRow, Text} from '@/components/ui';
import {usePrices} from '@/features/prices/data/prices';
import {PriceStrip} from '@/features/prices/presentation/PriceStrip';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import {prefer, usePreferences} from '@/store/preferences';
import {useCan} from '@/store/session';

import {useListings} from '../data/clients';
import {RECENT_FIRST} from '../domain/directory';
import {comparisonFor} from '../domain/order';
import {useWords} from '../words';
import {ClientRow} from './ClientRow';
import {NoClients, useClientSearch} from './clientSearch';

function ArrangeSheet({
  archived,
  setArchived,
  onClose,
}: {
  archived: boolean;
  setArchived(archived: boolean): void;
  onClose(): void;
}) {
  const words = useWords();
  const order = usePreferences(state => state.clientOrder);
  const thenClose = (change: () => void) => () => {
    change();
    onClose();
  };
  return (
    <Sheet title={words('arrange')} onClose={onClose}>
      <Rows role="radiogroup" aria-label={words('arrange')}>
        {(['recent', 'name', 'largest'] as const).map(clientOrder => (
          <Row
            key={clientOrder}
            title={words(clientOrder)}
            checked={clientOrder === order}
            onPress={thenClose(() => prefer({clientOrder}))}
          />
        ))}
      </Rows>
      <Rows>
        <SwitchRow title={words('showArchived')} on={archived} onChange={thenClose(() => setArchived(!archived))} />
      </Rows>
    </Sheet>
  );
}

export function ClientsScreen() {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const navigation = useNavigation();
  const canAdd = useCan('keepClients');
  const [archived, setArchived] = useState(false);
  const [arranging, setArranging] = useState(false);

  const order = usePreferences(state => state.clientOrder);
  const {latest} = usePrices();
  const {listings, query} = useListings(
    useMemo(() => (order === 'recent' ? RECENT_FIRST : comparisonFor(order, latest)), [order, latest]),
  );
  const {typed, setTyped, matches, hidden} = useClientSearch(listings, archived);
  const open = useCallback(({id}: Client) => navigation.navigate('Client', {id}), [navigation]);

  const actions = (
    <>
      <Button
        pill
        variant="secondary"
        icon={ScanLine}
        title={common('scanCard')}
        onPress={() => navigation.navigate('Scan', {})}
      />
      {canAdd && (
        <Button pill icon={Plus} title={common('add')} onPress={() => navigation.navigate('ClientForm', {})} />
      )}
    </>
  );
  const header = (
    <>
      <PriceStrip />
      <SearchField label={words('search')} value={typed} onChangeText={setTyped} />
      {listings.length > 0 && (
        <Spread>
          <Text variant="caption">{words('count', {count: matches.length, shown: figures.count(matches.length)})}</Text>
          <ChipButton
            icon={ArrowDownUp}
            title={dotted(archived && common('archived'), words(order))}
            onPress={() => setArranging(true)}
          />
        </Spread>
      )}
    </>
  );
  const empty = (
    <NoClients firstEver={listings.length === 0} typed={typed}>
      {hidden > 0 && !archived && (
        <Button
          variant="secondary"
          title={words('archivedMatches', {shown: hidden})}
          onPress={() => setArchived(true)}
        />
      )}
    </NoClients>
  );

  return (
    <Screen list title={common('Clients')} actions={actions}>
      <List
        query={query}
        items={matches}
        keyOf={({client}) => client.id}
        render={({client}) => <ClientRow client={client} onPress={open} />}
        header={header}
        empty={empty}
      />
      {arranging && <ArrangeSheet archived={archived} setArchived={setArchived} onClose={() => setArranging(false)} />}
    </Screen>
  );
}
