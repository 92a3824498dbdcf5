import {priceIn, ratePerHundred} from '@ayar/core/ledger/prices';
import {dotted} from '@ayar/core/text/figures';
import {useNavigation} from '@react-navigation/native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import {View} from 'react-native';

import {Chevron, Notice, Text, Touch} from '@/components/ui';
import {NO_FIGURE, useDates, useFigures} from '@/i18n/formats';
import {useAccount, useCan} from '@/store/session';

import {usePrices} from '../data/prices';
import {useWords} from '../words';

function Quoted({caption, figure, colour}: {caption: string; figure: string; colour: 'gold' | 'white'}) {
  return (
    <View className={colour === 'gold' ? 'flex-1' : undefined}>
      <Text variant="caption" colour="mist">
        {caption}
      </Text>
      <Text variant="strong" colour={colour} className="text-[17px]/[24px]">
        {figure}
      </Text>
    </View>
  );
}

/** The two numbers that the market talks in. */
export function PriceStrip() {
  const words = useWords();
  const figures = useFigures();
  const dates = useDates();
  const navigation = useNavigation();
  const {shop} = useAccount();
  const canSet = useCan('setPrices');
  const {today, latest, missingToday} = usePrices();
  const when = today
    ? words('todayAt', {time: dates.time(today.at)})
    : latest
      ? dates.day(latest.date)
      : missingToday && words('none');

  return (
    <>
      <Touch
        accessibilityHint={words('title')}
        className="flex-row items-center gap-2 rounded-2xl bg-velvet px-4 py-2.5"
        onPress={() => navigation.navigate('Prices', {})}>
        <Quoted
          colour="gold"
          caption={dotted(words('headline'), when)}
          figure={
            latest ? figures.amount('IQD', priceIn('iqdPerMithqal', 'G21', latest, shop.mithqalGrams)) : NO_FIGURE
          }
        />
        <Quoted
          colour="white"
          caption={figures.number('100', false, '$')}
          figure={latest ? figures.number(ratePerHundred(latest.usdToIqd)) : NO_FIGURE}
        />
        <Chevron colour="white" />
      </Touch>
      {missingToday && canSet && (
        <Notice
          icon={Sunrise}
          message={words('setPrompt')}
          onPress={() => navigation.navigate('Prices', {returnWhenSaved: true})}
        />
      )}
    </>
  );
}
