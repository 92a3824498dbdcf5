import type {PriceSet} from '@ayar/core/api/records';
import {METALS} from '@ayar/core/ledger/assets';
import {otherQuote, priceIn, quoteOf} from '@ayar/core/ledger/prices';
import {dotted} from '@ayar/core/text/figures';
import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {View} from 'react-native';

import {Button, Icon, Notice, Text} from '@/components/ui';
import {useDates, useFigures} from '@/i18n/formats';
import {useCan} from '@/store/session';

import type {DraftLine} from '../domain/draftLine';
import {useWords} from '../words';

/** The prices that these lines are worked out at, in the form that they were typed in. */
export function LockedPrice({prices, lines, ofReceipt}: {prices: PriceSet; lines: DraftLine[]; ofReceipt?: boolean}) {
  const words = useWords();
  const figures = useFigures();
  const dates = useDates();
  const metals = METALS.filter(metal => lines.some(({from, to}) => from.asset === metal || to.asset === metal));
  const other = otherQuote(quoteOf(prices));
  const only = metals.length === 1 ? metals[0] : undefined;

  return (
    <View className="gap-0.5 rounded-2xl bg-tint p-3.5">
      <View className="flex-row items-center gap-2">
        <Icon glyph={Lock} colour="primary" />
        <Text variant="strong" colour="primary" className="flex-1">
          {words(ofReceipt ? 'receiptPrice' : 'locked')}
        </Text>
        <Text colour="primary">{(ofReceipt ? dates.dateTime : dates.time)(prices.at)}</Text>
      </View>
      {metals.map(metal => (
        <Text key={metal} variant="strong">
          {dotted(!only && figures.assetShort(metal), figures.typedPrice(metal, prices))}
        </Text>
      ))}
      <Text variant={metals.length > 0 ? 'caption' : 'strong'}>
        {dotted(only && figures.pricePer(other, priceIn(other, only, prices)), figures.rate(prices.usdToIqd))}
      </Text>
    </View>
  );
}

export function PricesFirst() {
  const words = useWords();
  const navigation = useNavigation();
  return (
    <Notice tone="out" message={words('pricesFirst')}>
      {useCan('setPrices') ? (
        <Button
          variant="secondary"
          title={words('setPrices')}
          onPress={() => navigation.navigate('Prices', {returnWhenSaved: true})}
        />
      ) : (
        <Text variant="caption" colour="out">
          {words('askForPrices')}
        </Text>
      )}
    </Notice>
  );
}
