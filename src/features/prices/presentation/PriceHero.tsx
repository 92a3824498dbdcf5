import type {PriceSet} from '@ayar/core/api/records';
import {percentChange, priceIn} from '@ayar/core/ledger/prices';
import {dotted} from '@ayar/core/text/figures';

import {useApiQuery} from '@/api/queries';
import {AreaChart} from '@/components/charts/AreaChart';
import {toneOfAmount} from '@/components/ledger';
import {Badge, Hero, Spread, Text} from '@/components/ui';
import {useDates, useFigures} from '@/i18n/formats';
import {useAccount} from '@/store/session';

import {useWords} from '../words';

export function PriceHero({latest, isToday}: {latest: PriceSet; isToday: boolean}) {
  const words = useWords();
  const figures = useFigures();
  const dates = useDates();
  const {shop} = useAccount();
  const days = useApiQuery('getDailyPrices', {}).data?.items ?? [];
  const headline = (set: PriceSet) => priceIn('iqdPerMithqal', 'G21', set, shop.mithqalGrams);
  const dayBefore = days.filter(set => set.date < latest.date).at(-1);
  const change = dayBefore && percentChange(headline(dayBefore), headline(latest));

  return (
    <Hero className="gap-0 pb-3">
      <Spread>
        <Text variant="caption" colour="mist">
          {dotted(words('headline'), isToday ? words('thirtyDays') : dates.day(latest.date))}
        </Text>
        {change ? (
          <Badge
            tone={toneOfAmount(change)}
            label={isToday ? words('changeToday', {change: figures.percent(change)}) : figures.percent(change)}
          />
        ) : null}
      </Spread>
      <Text variant="figure" colour="gold" className="text-[28px]/[42px]">
        {figures.amount('IQD', headline(latest))}
      </Text>
      <AreaChart
        kind="price"
        label={dotted(words('headline'), words('thirtyDays'))}
        points={days.map(set => ({date: set.date, value: headline(set)}))}
      />
    </Hero>
  );
}
