import type {Asset} from '@ayar/core/ledger/assets';
import {ownStockMovedBy} from '@ayar/core/ledger/totals';
import {dotted} from '@ayar/core/text/figures';
import {useNavigation} from '@react-navigation/native';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type {ReactNode} from 'react';

import {useApiPages} from '@/api/queries';
import {AmountRow} from '@/components/ledger';
import {Button, Card, EmptyState, List, Screen, Text} from '@/components/ui';
import {useDates, useFigures} from '@/i18n/formats';
import {useCan} from '@/store/session';

import {useWords} from '../words';

export function MovementList({asset, header}: {asset?: Asset; header?: ReactNode}) {
  const words = useWords();
  const figures = useFigures();
  const dates = useDates();
  const {query, items} = useApiPages('listMovements', {query: {asset}});
  return (
    <List
      query={query}
      items={items}
      header={header}
      keyOf={movement => movement.id}
      empty={<EmptyState icon={PackagePlus} title={words('noMovements')} hint={words('noMovementsHint')} />}
      render={movement => (
        <Card className="gap-0 pb-2.5 pt-1">
          <AmountRow
            asset={movement.asset}
            amount={ownStockMovedBy(movement)[movement.asset]}
            caption={words(movement.direction)}
          />
          <Text>{figures.name(movement.note)}</Text>
          <Text variant="caption">
            {dotted(dates.dateTime(movement.createdAt), figures.name(movement.createdByName))}
          </Text>
        </Card>
      )}
    />
  );
}

export function useRecordButton(asset?: Asset) {
  const words = useWords();
  const navigation = useNavigation();
  return (
    useCan('runShop') && (
      <Button icon={PackagePlus} title={words('record')} onPress={() => navigation.navigate('OwnStockForm', {asset})} />
    )
  );
}

export function OwnStockScreen() {
  return (
    <Screen list title={useWords()('ownStock')} footer={useRecordButton()}>
      <MovementList />
    </Screen>
  );
}
