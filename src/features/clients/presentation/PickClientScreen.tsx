import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {View} from 'react-native';

import {SearchField} from '@/components/form';
import {Button, List, Screen, Text} from '@/components/ui';
import {usePickClient} from '@/features/receipts/presentation/usePickClient';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import type {ScreenProps} from '@/navigation/routes';

import {useListings} from '../data/clients';
import {useWords} from '../words';
import {ClientRow} from './ClientRow';
import {NoClients, useClientSearch} from './clientSearch';

export function PickClientScreen({navigation, route}: ScreenProps<'PickClient'>) {
  const pickAs = route.params.side;
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const pick = usePickClient(pickAs);
  const {listings, query} = useListings();
  const {typed, setTyped, matches} = useClientSearch(listings);

  const header = (
    <>
      <SearchField label={words('search')} value={typed} onChangeText={setTyped} />
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          icon={ScanLine}
          title={common('scanCard')}
          className="flex-1"
          onPress={() => navigation.navigate('Scan', {pickAs})}
        />
        <Button
          variant="secondary"
          icon={Plus}
          title={common('add')}
          className="flex-1"
          onPress={() => navigation.navigate('ClientForm', {pickAs})}
        />
      </View>
      {matches.length > 0 && (
        <Text variant="label">
          {typed
            ? words('count', {count: matches.length, shown: figures.count(matches.length)})
            : words('recentClients')}
        </Text>
      )}
    </>
  );
  return (
    <Screen list title={words('choose')}>
      <List
        query={query}
        items={matches}
        keyOf={({client}) => client.id}
        render={({client}) => <ClientRow picking client={client} onPress={pick} />}
        header={header}
        empty={<NoClients firstEver={listings.length === 0} typed={typed} pickAs={pickAs} />}
      />
    </Screen>
  );
}
