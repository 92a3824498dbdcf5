import type {PriceSet} from '@ayar/core/api/records';
import {ASSETS, type Balances, KARAT} from '@ayar/core/ledger/assets';
import {goldGramsAs, type Valuation} from '@ayar/core/ledger/valuation';
import {COINS} from '@ayar/core/palette';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useState} from 'react';
import {View} from 'react-native';

import {ShareBar} from '@/components/charts/ShareBar';
import {Hero, HeroTiles, Icon, Touch} from '@/components/ui';
import {ValueFigure} from '@/features/prices/presentation/ValueFigure';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import {useAccount} from '@/store/session';

import {useWords} from '../words';

export function BalanceHero({
  balances,
  valuation,
  prices,
}: {
  balances: Balances;
  valuation: Valuation | null;
  prices: PriceSet | null;
}) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const {shop} = useAccount();
  const [purity, setPurity] = useState<'G24' | 'G21'>('G24');
  const other = purity === 'G24' ? 'G21' : 'G24';
  const grams = goldGramsAs(purity, balances);

  return (
    <Hero>
      <ValueFigure what={words('totalValue')} value={valuation?.total} prices={prices} />
      <Touch accessibilityHint={words('showAs', {karat: KARAT[other]})} onPress={() => setPurity(other)}>
        <HeroTiles
          tiles={[
            {caption: common('goldAs', {karat: KARAT[purity]}), figure: figures.amount(purity, grams)},
            {caption: common('inMithqal'), figure: figures.mithqal(grams, shop.mithqalGrams)},
          ]}
        />
        <View className="absolute end-3 top-2.5">
          <Icon glyph={ArrowLeftRight} colour="mist" size={14} />
        </View>
      </Touch>
      {valuation && (
        <ShareBar parts={ASSETS.map(asset => ({colour: COINS[asset], size: valuation.byAsset[asset].iqd}))} />
      )}
    </Hero>
  );
}
