import type {Client} from '@ayar/core/api/records';
import {goldGramsAs} from '@ayar/core/ledger/valuation';
import {dotted, type Figures} from '@ayar/core/text/figures';
import {memo} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {Avatar, CARD, Spread, Text, Touch} from '@/components/ui';
import {useFigures} from '@/i18n/formats';

/** What tells two clients of the same name apart. */
export const codeAndPhone = ({code, phone}: Client, figures: Figures): string =>
  dotted(figures.ltr(code), phone && figures.phone(phone));

interface ClientRowProps {
  client: Client;
  /** A picker shows the phone in place of the balances. */
  picking?: boolean;
  onPress(client: Client): void;
}

export const ClientRow = memo(function ClientRow({client, picking, onPress}: ClientRowProps) {
  const figures = useFigures();
  const {name, code, balances} = client;
  return (
    <Touch className={twMerge(CARD, 'flex-row items-center gap-2.5 p-3.5')} onPress={() => onPress(client)}>
      <Avatar name={name} />
      <View className="flex-1">
        <Spread>
          <Text variant="strong" numberOfLines={2} className="shrink">
            {name}
          </Text>
          {!picking && (
            <View className="grow flex-row items-baseline justify-end gap-1">
              <Text variant="strong">{figures.amount('G24', goldGramsAs('G24', balances))}</Text>
              <Text variant="caption">{figures.assetShort('G24')}</Text>
            </View>
          )}
        </Spread>
        <Spread>
          <Text variant="caption">{picking ? codeAndPhone(client, figures) : code}</Text>
          {!picking && (
            <Text variant="caption" align="end" className="shrink grow">
              {dotted(figures.amount('USD', balances.USD), figures.amount('IQD', balances.IQD))}
            </Text>
          )}
        </Spread>
      </View>
    </Touch>
  );
});
