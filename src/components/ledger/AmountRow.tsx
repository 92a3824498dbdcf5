import {type Asset, isMetal} from '@ayar/core/ledger/assets';
import {absolute, type Decimal} from '@ayar/core/ledger/decimal';
import {View} from 'react-native';

import {Row, type RowProps, Text, type TextProps} from '@/components/ui';
import {useFigures} from '@/i18n/formats';
import {useAccount} from '@/store/session';

import {Coin} from './Coin';
import {toneOfAmount} from './types';

interface Amount {
  asset: Asset;
  amount: Decimal;
  /** A receipt's own, where it may differ from the shop's today. */
  mithqalGrams?: Decimal;
}

/** A metal's weight in mithqal. Cash has none. */
export function useMithqal(): (amount: Amount) => string | undefined {
  const figures = useFigures();
  const {shop} = useAccount();
  return ({asset, amount, mithqalGrams = shop.mithqalGrams}) =>
    isMetal(asset) ? figures.mithqal(amount, mithqalGrams) : undefined;
}

/** An asset, and how much of it came in or went out. */
export function AmountRow({asset, amount, mithqalGrams, valueCaption, ...row}: Amount & Partial<RowProps>) {
  const figures = useFigures();
  const inMithqal = useMithqal()({asset, amount: absolute(amount), mithqalGrams});
  return (
    <Row
      lead={<Coin asset={asset} />}
      title={figures.asset(asset)}
      value={figures.signed(asset, amount)}
      valueColour={toneOfAmount(amount)}
      valueCaption={inMithqal ?? valueCaption}
      {...row}
    />
  );
}

/** A named amount, stacked, for placing two side by side. */
export function AmountColumn({
  label,
  align,
  strong,
  ...held
}: Amount & {label: string; align?: TextProps['align']; strong?: boolean}) {
  const figures = useFigures();
  const inMithqal = useMithqal()(held);
  return (
    <View className="flex-1">
      <Text variant="caption" align={align}>
        {label}
      </Text>
      <Text variant={strong ? 'strong' : 'body'} align={align} className="text-[14.5px]/[22px]">
        {figures.amount(held.asset, held.amount)}
      </Text>
      {inMithqal ? (
        <Text variant="caption" align={align}>
          {inMithqal}
        </Text>
      ) : null}
    </View>
  );
}
