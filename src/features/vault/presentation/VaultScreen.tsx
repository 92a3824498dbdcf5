import type {PriceSet, Vault} from '@ayar/core/api/records';
import {assetsHeld, balancesFrom} from '@ayar/core/ledger/assets';
import {goldGramsAs, valuationOf} from '@ayar/core/ledger/valuation';
import {dotted} from '@ayar/core/text/figures';
import {useNavigation} from '@react-navigation/native';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import VaultIcon from 'lucide-react-native/icons/vault';

import {useApiQuery} from '@/api/queries';
import {useMithqal} from '@/components/ledger';
import {Button, EmptyState, Hero, HeroTiles, List, Screen} from '@/components/ui';
import {usePrices} from '@/features/prices/data/prices';
import {useValueFigures, ValueFigure} from '@/features/prices/presentation/ValueFigure';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';

import {useWords} from '../words';
import {PositionCard} from './PositionCard';

const columnOf = ({assets}: Vault, figure: 'stock' | 'liabilities' | 'net') =>
  balancesFrom(asset => assets[asset][figure]);

function VaultHero({vault, prices}: {vault: Vault; prices: PriceSet | null}) {
  const words = useWords();
  const figures = useFigures();
  const valueFigures = useValueFigures();
  const inMithqal = useMithqal();
  const worth = (figure: Parameters<typeof columnOf>[1]) =>
    prices ? valuationOf(columnOf(vault, figure), prices).total : undefined;
  const gold = goldGramsAs('G24', columnOf(vault, 'net'));
  return (
    <Hero>
      <ValueFigure what={words('net')} value={worth('net')} prices={prices} />
      <HeroTiles
        tiles={[
          {caption: words('stock'), ...valueFigures(worth('stock'))},
          {caption: words('liabilities'), ...valueFigures(worth('liabilities'))},
          {
            caption: words('netGold'),
            figure: dotted(figures.signed('G24', gold), inMithqal({asset: 'G24', amount: gold})),
          },
        ]}
      />
    </Hero>
  );
}

export function VaultScreen() {
  const words = useWords();
  const common = useCommonWords();
  const navigation = useNavigation();
  const {latest} = usePrices();
  const query = useApiQuery('getVault', {});
  const vault = query.data;
  const positions = vault
    ? assetsHeld(columnOf(vault, 'stock'), columnOf(vault, 'liabilities')).map(asset => ({
        asset,
        position: vault.assets[asset],
      }))
    : [];

  return (
    <Screen
      list
      title={common('Vault')}
      actions={
        <Button
          pill
          variant="secondary"
          icon={PackagePlus}
          title={words('ownStock')}
          onPress={() => navigation.navigate('OwnStock')}
        />
      }>
      <List
        query={query}
        items={positions}
        keyOf={({asset}) => asset}
        render={item => (
          <PositionCard
            {...item}
            prices={latest}
            onPress={() => navigation.navigate('VaultAsset', {asset: item.asset})}
          />
        )}
        header={vault && <VaultHero vault={vault} prices={latest} />}
        empty={<EmptyState icon={VaultIcon} title={words('empty')} hint={words('emptyHint')} />}
      />
    </Screen>
  );
}
