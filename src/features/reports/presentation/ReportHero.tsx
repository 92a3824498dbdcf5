import type {Report} from '@ayar/core/api/records';
import {balancesFrom} from '@ayar/core/ledger/assets';
import {valuationOf} from '@ayar/core/ledger/valuation';
import type {Day} from '@ayar/core/text/calendar';
import {dotted} from '@ayar/core/text/figures';
import {View} from 'react-native';

import {Hero, HeroFigure, HeroTiles, Text, Touch} from '@/components/ui';
import {usePrices} from '@/features/prices/data/prices';
import {usePricedCaption, useValueFigures} from '@/features/prices/presentation/ValueFigure';
import {useDates, useFigures} from '@/i18n/formats';

import {useWords} from '../words';

const BAR_HEIGHT = 60;

function DayBars({days, onOpen}: {days: Report['byDay']; onOpen(day: Day): void}) {
  const words = useWords();
  const dates = useDates();
  const today = usePrices().date;
  const busiest = Math.max(1, ...days.map(day => day.count));
  return (
    <View style={{direction: 'ltr'}}>
      <View className="flex-row" style={{height: BAR_HEIGHT}}>
        {days.map(({date, count}) => (
          <Touch
            key={date}
            aria-label={dotted(dates.longDay(date), words('count', {count, shown: count}))}
            disabled={date > today}
            className="min-w-0 flex-1 justify-end px-[1.5px]"
            onPress={() => onOpen(date)}>
            <View
              className={count > 0 ? 'rounded-[3px] bg-gold' : 'rounded-[3px] bg-velvet-raised'}
              style={{height: Math.max(4, (count / busiest) * BAR_HEIGHT)}}
            />
          </Touch>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between pt-0.5">
        {[1, Math.ceil(days.length / 2), days.length].map(day => (
          <Text key={day} variant="caption" colour="mist">
            {day}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function ReportHero({report: {byDay, byType, prices}, onOpenDay}: {report: Report; onOpenDay(day: Day): void}) {
  const words = useWords();
  const figures = useFigures();
  const valueFigures = useValueFigures();
  const monthly = byDay.length > 1;
  const worth = (type: 'bring' | 'take', side: 'in' | 'out') =>
    valueFigures(
      prices &&
        valuationOf(
          balancesFrom(asset => byType[type].assets[asset][side]),
          prices,
        ).total,
    );
  return (
    <Hero className="gap-2 pb-3">
      <HeroFigure
        caption={words(monthly ? 'byDay' : 'receipts')}
        figure={figures.count(byDay.reduce((total, day) => total + day.count, 0))}
      />
      {monthly && <DayBars days={byDay} onOpen={onOpenDay} />}
      <HeroTiles
        tiles={[
          {caption: words('brought'), ...worth('bring', 'in')},
          {caption: words('taken'), ...worth('take', 'out')},
        ]}
      />
      <Text variant="caption" colour="mist">
        {usePricedCaption(words('valued'), prices)}
      </Text>
    </Hero>
  );
}
