import {type Day, monthOf, type Period, periodOfMonth, shiftMonth} from '@ayar/core/text/calendar';
import Calendar from 'lucide-react-native/icons/calendar';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {DayButton} from '@/components/form';
import {CARD, Chips, Icon, Text} from '@/components/ui';
import {usePrices} from '@/features/prices/data/prices';
import {useCommonWords} from '@/i18n/common';
import {useDates} from '@/i18n/formats';

import {useWords} from '../words';

const PRESETS = ['allTime', 'thisMonth', 'lastMonth'] as const;

export function PeriodFields({period, onChange}: {period: Partial<Period>; onChange(period: Partial<Period>): void}) {
  const words = useWords();
  const common = useCommonWords();
  const dates = useDates();
  const today = usePrices().date;
  const {from, to} = period;
  const presets = {
    allTime: {from: undefined, to: undefined},
    thisMonth: {from: periodOfMonth(monthOf(today)).from, to: undefined},
    lastMonth: periodOfMonth(shiftMonth(monthOf(today), -1)),
  };
  // A day picked beyond the other end takes that end with it.
  const pick = {
    from: (day: Day) => onChange({from: day, to: to && to < day ? day : to}),
    to: (day: Day) => onChange({from: from && from > day ? day : from, to: day}),
  };

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2.5">
        {(['from', 'to'] as const).map(end => {
          const day = period[end];
          return (
            <DayButton
              key={end}
              title={common(end)}
              value={day ?? today}
              latest={today}
              onPick={pick[end]}
              className={twMerge(CARD, 'flex-1 flex-row items-center gap-2 px-3 py-1.5')}>
              <Icon glyph={Calendar} colour="primary" />
              <View className="flex-1">
                <Text variant="caption">{common(end)}</Text>
                <Text variant="strong">
                  {day ? dates.day(day) : end === 'from' ? words('theStart') : common('today')}
                </Text>
              </View>
            </DayButton>
          );
        })}
      </View>
      <Chips
        label={words('dates')}
        options={PRESETS}
        value={PRESETS.find(name => presets[name].from === from && presets[name].to === to)}
        nameOf={name => words(name)}
        onChange={name => onChange(presets[name])}
      />
    </View>
  );
}
