import {type Asset, ASSETS, type Balances, decimalsOf, isMetal, type Unit, UNITS} from '@ayar/core/ledger/assets';
import {dotted} from '@ayar/core/text/figures';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {AmountInput, FieldError} from '@/components/form';
import {Coin} from '@/components/ledger';
import {Card, ChoiceSheet, Icon, Segmented, Text, Touch} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';

import type {LineEnd} from '../domain/draftLine';

interface LineSideProps {
  title: string;
  /** Beside the title: what the client holds. */
  aside?: ReactNode;
  end: LineEnd;
  balances?: Balances;
  label: string;
  text: string;
  suggested: boolean;
  /** What the typed number was understood as, a line each. */
  echoes: (string | false | undefined)[];
  error?: string;
  autoFocus?: boolean;
  onAsset(asset: Asset): void;
  onUnit(unit: Unit): void;
  onType(text: string): void;
}

/** An asset, its unit, and a large field for how much. */
export function LineSide({
  title,
  aside,
  end: {asset, unit},
  balances,
  label,
  text,
  suggested,
  echoes,
  error,
  autoFocus,
  onAsset,
  onUnit,
  onType,
}: LineSideProps) {
  const common = useCommonWords();
  const figures = useFigures();
  const [choosing, setChoosing] = useState(false);

  return (
    <Card role="group" aria-label={title} className="gap-0 pb-4 pt-3">
      <View className="min-h-7 flex-row items-center justify-between gap-2">
        <Text variant="label">{title}</Text>
        {aside}
      </View>
      <View className="flex-row items-center gap-2">
        <Touch
          aria-label={dotted(common('asset'), figures.asset(asset))}
          className="shrink flex-row items-center gap-2"
          onPress={() => setChoosing(true)}>
          <Coin asset={asset} />
          <Text variant="strong" className="shrink">
            {figures.asset(asset)}
          </Text>
          <Icon glyph={ChevronDown} size={18} />
        </Touch>
        <AmountInput
          label={label}
          value={text}
          suggested={suggested}
          decimals={decimalsOf(asset)}
          invalid={Boolean(error)}
          autoFocus={autoFocus}
          onChangeText={onType}
        />
      </View>
      <View className="flex-row items-center gap-2">
        {isMetal(asset) && (
          <Segmented
            label={common('unit')}
            options={UNITS}
            value={unit}
            nameOf={figures.unit}
            onChange={onUnit}
            className="min-w-[136px]"
          />
        )}
        <View aria-live="polite" className="min-h-5 flex-1">
          {echoes.map((echo, index) =>
            echo ? (
              <Text key={index} variant="caption" align="end">
                {echo}
              </Text>
            ) : null,
          )}
        </View>
      </View>
      {error ? (
        <View className="py-1.5">
          <FieldError message={error} />
        </View>
      ) : null}
      {choosing && (
        <ChoiceSheet
          title={common('asset')}
          options={ASSETS}
          value={asset}
          rowOf={option => ({
            lead: <Coin asset={option} />,
            title: figures.asset(option),
            valueCaption: balances && figures.amount(option, balances[option]),
          })}
          onPick={onAsset}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
