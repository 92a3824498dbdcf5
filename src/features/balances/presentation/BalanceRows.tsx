import type {Client} from '@ayar/core/api/records';
import {ASSETS, isMetal} from '@ayar/core/ledger/assets';
import {isZero} from '@ayar/core/ledger/decimal';
import type {Valuation} from '@ayar/core/ledger/valuation';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {Coin, useMithqal} from '@/components/ledger';
import {Row, Rows, Text, Touch} from '@/components/ui';
import {NO_FIGURE, useFigures} from '@/i18n/formats';

/** Every holding in all of its units at once. Metals that the client has none of share the last row. */
export function BalanceRows({client: {id, balances}, valuation}: {client: Client; valuation: Valuation | null}) {
  const figures = useFigures();
  const navigation = useNavigation();
  const inMithqal = useMithqal();
  const empty = ASSETS.filter(asset => isMetal(asset) && isZero(balances[asset]));

  return (
    <Rows>
      {ASSETS.filter(asset => !empty.includes(asset)).map(asset => {
        const value = valuation?.byAsset[asset];
        const [usd, iqd] = value
          ? [figures.amount('USD', value.usd), figures.amount('IQD', value.iqd)]
          : [NO_FIGURE, NO_FIGURE];
        return (
          <View key={asset} role="group" aria-label={figures.asset(asset)}>
            <Row
              lead={<Coin named asset={asset} />}
              title={figures.amount(asset, balances[asset])}
              caption={inMithqal({asset, amount: balances[asset]}) ?? figures.asset(asset)}
              value={isMetal(asset) ? usd : undefined}
              valueCaption={asset === 'IQD' ? usd : iqd}
              onPress={() => navigation.navigate('Holding', {id, asset})}
            />
          </View>
        );
      })}
      {empty.length > 0 && (
        <View className="-ms-1 flex-row flex-wrap items-center">
          {empty.map(asset => (
            <Touch
              key={asset}
              className="items-center justify-center"
              onPress={() => navigation.navigate('Holding', {id, asset})}>
              <Coin named small asset={asset} />
            </Touch>
          ))}
          <Text variant="caption" align="end" className="grow">
            {figures.amount('G24', '0')}
          </Text>
        </View>
      )}
    </Rows>
  );
}
