import type {Entry} from '@ayar/core/api/records';
import {type Asset, isMetal} from '@ayar/core/ledger/assets';
import {absolute, type Decimal} from '@ayar/core/ledger/decimal';
import {dotted} from '@ayar/core/text/figures';
import {useNavigation} from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {Badge, CARD, IconTile, Row, Text, Touch} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useDates, useFigures} from '@/i18n/formats';

import {Coin} from './Coin';
import {StatusBadge, toneOfAmount, TypeTile} from './types';

interface EntryCardProps {
  entry: Entry;
  /** Whom it concerns, where the list does not already say. */
  party?: string;
  /** `passing` marks what only went from one client to another, and so has no sign. */
  amounts: {asset: Asset; amount: Decimal; balance?: Decimal; passing?: boolean}[];
}

export const entryKey = ({kind, receipt}: Entry): string => kind + receipt.id;

/** A receipt or a reversal in a list. It opens the receipt. */
export function EntryCard({entry: {kind, at, staffName, receipt}, party, amounts}: EntryCardProps) {
  const common = useCommonWords();
  const figures = useFigures();
  const dates = useDates();
  const navigation = useNavigation();
  const reversal = kind === 'reversal';
  return (
    <Touch
      className={twMerge(CARD, 'gap-1 px-3.5 pb-2.5 pt-0.5')}
      onPress={() => navigation.navigate('Receipt', {id: receipt.id})}>
      <Row
        lead={reversal ? <IconTile glyph={Undo2} tone="muted" /> : <TypeTile type={receipt.type} />}
        title={dotted(common('receiptNumbered', {number: receipt.number}), common(receipt.type))}
        caption={dotted(dates.dateTime(at), figures.name(staffName))}
        trail={
          reversal ? (
            <Badge tone="muted" label={common('reversal')} />
          ) : (
            receipt.status !== 'active' && <StatusBadge status={receipt.status} />
          )
        }
        className="pb-0.5"
      />
      {party ? (
        <Text variant="label" className="font-medium">
          {party}
        </Text>
      ) : null}
      {amounts.map(({asset, amount, balance, passing}, index) => (
        <View key={index} className="flex-row items-center gap-4 ps-1.5">
          <Coin small asset={asset} />
          <View className="flex-1">
            <Text variant="label" className="font-medium">
              {figures.asset(asset)}
            </Text>
            {isMetal(asset) && <Text variant="caption">{figures.mithqal(absolute(amount), receipt.mithqalGrams)}</Text>}
          </View>
          <View>
            <Text variant="strong" align="end" colour={passing ? 'transfer' : toneOfAmount(amount)}>
              {figures.amount(asset, amount, !passing)}
            </Text>
            {balance ? (
              <Text variant="caption" align="end">{`${common('balance')} ${figures.amount(asset, balance)}`}</Text>
            ) : null}
          </View>
        </View>
      ))}
    </Touch>
  );
}
