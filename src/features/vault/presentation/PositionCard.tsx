import type {PriceSet, Vault} from '@ayar/core/api/records';
import type {Asset} from '@ayar/core/ledger/assets';
import {absolute, isNegative} from '@ayar/core/ledger/decimal';
import {valueOf} from '@ayar/core/ledger/valuation';
import {COINS} from '@ayar/core/palette';
import {dotted} from '@ayar/core/text/figures';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {ShareBar} from '@/components/charts/ShareBar';
import {AmountColumn, AmountRow} from '@/components/ledger';
import {Badge, CARD, Divider, Spread, Text, Touch} from '@/components/ui';
import {NO_FIGURE, useFigures} from '@/i18n/formats';
import {useColours} from '@/theme/colours';

import {useWords} from '../words';

interface PositionCardProps {
  asset: Asset;
  position: Vault['assets'][Asset];
  prices: PriceSet | null;
  onPress(): void;
}

export function PositionCard({asset, position: {stock, liabilities, net}, prices, onPress}: PositionCardProps) {
  const words = useWords();
  const figures = useFigures();
  const colours = useColours();
  const short = isNegative(net);
  const value = prices && valueOf(asset, net, prices);
  return (
    <Touch className={twMerge(CARD, 'gap-2 px-3.5 pb-2.5 pt-1')} onPress={onPress}>
      <AmountRow asset={asset} amount={net} className="pb-0" />
      <ShareBar
        parts={[
          {colour: COINS[asset], size: short ? stock : liabilities},
          {colour: colours[short ? 'out' : 'in'], size: absolute(net)},
        ]}
      />
      <View className="flex-row">
        <AmountColumn label={words('stock')} asset={asset} amount={stock} />
        <AmountColumn label={words('liabilities')} asset={asset} amount={liabilities} align="end" />
      </View>
      <Divider />
      <Spread>
        {short ? <Badge tone="out" label={words('short')} /> : <Text variant="caption">{words('net')}</Text>}
        <Text variant="caption">
          {value ? dotted(figures.signed('USD', value.usd), figures.signed('IQD', value.iqd)) : NO_FIGURE}
        </Text>
      </Spread>
    </Touch>
  );
}
