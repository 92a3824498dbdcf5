import {amountOf} from '@ayar/core/ledger/assets';
import {exact} from '@ayar/core/ledger/decimal';
import type {Change} from '@ayar/core/ledger/effects';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {Icon, Row} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';

import {AmountColumn} from './AmountRow';
import {Coin} from './Coin';
import {toneOfAmount} from './types';

interface ChangeRowProps extends Omit<Change, 'clientId'> {
  /** Whose balance it is, where there are two clients. */
  caption?: string;
  /** The two ends of a period, and not of one receipt. */
  period?: boolean;
  mithqalGrams?: string;
}

/** One balance, before and after. */
export function ChangeRow({
  asset,
  before,
  after,
  caption,
  period,
  mithqalGrams,
  children,
}: PropsWithChildren<ChangeRowProps>) {
  const common = useCommonWords();
  const figures = useFigures();
  const net = amountOf(asset, exact(after).minus(before));
  return (
    <View role="group" aria-label={figures.asset(asset)} className="gap-1 pb-2.5">
      <Row
        lead={<Coin asset={asset} />}
        title={figures.asset(asset)}
        caption={caption}
        value={figures.signed(asset, net)}
        valueColour={toneOfAmount(net)}
        className="pb-0"
      />
      <View className="flex-row items-center gap-1">
        <AmountColumn
          label={common(period ? 'opening' : 'before')}
          asset={asset}
          amount={before}
          mithqalGrams={mithqalGrams}
        />
        <Icon directional glyph={ArrowRight} colour="muted" size={18} />
        <AmountColumn
          strong
          align="end"
          label={common(period ? 'closing' : 'after')}
          asset={asset}
          amount={after}
          mithqalGrams={mithqalGrams}
        />
      </View>
      {children}
    </View>
  );
}
