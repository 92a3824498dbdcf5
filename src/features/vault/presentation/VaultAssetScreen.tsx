import type {Asset} from '@ayar/core/ledger/assets';
import {isZero} from '@ayar/core/ledger/decimal';
import {valueOf} from '@ayar/core/ledger/valuation';
import {useNavigation} from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import {type ReactNode, useMemo, useState} from 'react';

import {useApiQuery} from '@/api/queries';
import {useMithqal} from '@/components/ledger';
import {Avatar, EmptyState, Hero, HeroFigure, HeroTiles, List, Row, Rows, Screen, Segmented} from '@/components/ui';
import {useListings} from '@/features/clients/data/clients';
import {usePrices} from '@/features/prices/data/prices';
import {useFigures} from '@/i18n/formats';
import type {ScreenProps} from '@/navigation/routes';

import {useWords} from '../words';
import {MovementList, useRecordButton} from './OwnStockScreen';

const VIEWS = ['holders', 'ownStock'] as const;

/** Balances of one asset all have the same decimals, so the longer is the larger, and equal lengths compare as text. */
const largerFirst = (a: string, b: string) => b.length - a.length || (a > b ? -1 : a < b ? 1 : 0);

function HolderList({asset, header}: {asset: Asset; header: ReactNode}) {
  const words = useWords();
  const figures = useFigures();
  const navigation = useNavigation();
  const inMithqal = useMithqal();
  const {listings, query} = useListings();
  const holders = useMemo(
    () =>
      listings
        .map(({client}) => client)
        .filter(({balances}) => !isZero(balances[asset]))
        .sort((a, b) => largerFirst(a.balances[asset], b.balances[asset])),
    [listings, asset],
  );
  return (
    <List
      query={query}
      items={holders}
      header={header}
      keyOf={({id}) => id}
      empty={<EmptyState icon={Users} title={words('noHolders')} />}
      render={({id, name, code, balances}) => (
        <Rows>
          <Row
            lead={<Avatar name={name} />}
            title={name}
            caption={code}
            value={figures.amount(asset, balances[asset])}
            valueCaption={inMithqal({asset, amount: balances[asset]})}
            onPress={() => navigation.navigate('Holding', {id, asset})}
          />
        </Rows>
      )}
    />
  );
}

export function VaultAssetScreen({route}: ScreenProps<'VaultAsset'>) {
  const {asset} = route.params;
  const words = useWords();
  const figures = useFigures();
  const inMithqal = useMithqal();
  const {latest} = usePrices();
  const position = useApiQuery('getVault', {}).data?.assets[asset];
  const [view, setView] = useState<(typeof VIEWS)[number]>('holders');
  const record = useRecordButton(asset);

  function tileOf(figure: 'stock' | 'liabilities', amount: string) {
    const value = latest && valueOf(asset, amount, latest);
    const below = [
      inMithqal({asset, amount}),
      value && asset !== 'USD' && figures.amount('USD', value.usd),
      value && asset !== 'IQD' && figures.amount('IQD', value.iqd),
    ];
    return {caption: words(figure), figure: figures.amount(asset, amount), below: below.filter(Boolean).join('\n')};
  }

  const header = (
    <>
      {position && (
        <Hero>
          <HeroFigure
            caption={words('net')}
            figure={figures.signed(asset, position.net)}
            below={inMithqal({asset, amount: position.net})}
          />
          <HeroTiles tiles={[tileOf('stock', position.stock), tileOf('liabilities', position.liabilities)]} />
        </Hero>
      )}
      <Segmented
        label={figures.asset(asset)}
        options={VIEWS}
        value={view}
        nameOf={option => words(option)}
        onChange={setView}
      />
    </>
  );
  return (
    <Screen list title={figures.asset(asset)} footer={view === 'ownStock' && record}>
      {view === 'holders' ? (
        <HolderList asset={asset} header={header} />
      ) : (
        <MovementList asset={asset} header={header} />
      )}
    </Screen>
  );
}
