import {type Day, type Month, shiftDay, shiftMonth} from '@ayar/core/text/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type PropsWithChildren, useState} from 'react';
import {View} from 'react-native';

import {DayButton} from '@/components/form';
import {Button, Card, IconButton, Sheet, Text, Touch} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useDates} from '@/i18n/formats';

import {useWords} from '../words';

function Stepper({atLatest, onStep, children}: PropsWithChildren<{atLatest: boolean; onStep(by: number): void}>) {
  const words = useWords();
  return (
    <Card className="flex-row items-center gap-0 p-0.5">
      <IconButton bare directional icon={ChevronLeft} label={words('earlier')} onPress={() => onStep(-1)} />
      <View className="flex-1">{children}</View>
      <IconButton
        bare
        directional
        icon={ChevronRight}
        label={words('later')}
        disabled={atLatest}
        onPress={() => onStep(1)}
      />
    </Card>
  );
}

export function DayStepper({day, today, onChange}: {day: Day; today: Day; onChange(day: Day): void}) {
  const words = useWords();
  const common = useCommonWords();
  const dates = useDates();
  return (
    <Stepper atLatest={day >= today} onStep={by => onChange(shiftDay(day, by))}>
      <DayButton title={words('chooseDay')} value={day} latest={today} onPick={onChange} className="justify-center">
        <Text variant="strong" align="center">
          {[day === today ? common('today') : dates.weekday(day), dates.longDay(day)].join(common('listSeparator'))}
        </Text>
      </DayButton>
    </Stepper>
  );
}

interface MonthProps {
  month: Month;
  latest: Month;
  onChange(month: Month): void;
}

/** The system's date picker has no mode for months. */
function MonthGrid({month, latest, onChange, onClose}: MonthProps & {onClose(): void}) {
  const words = useWords();
  const dates = useDates();
  const [january, setJanuary] = useState(`${month.slice(0, 4)}-01`);
  const pick = (chosen: Month) => () => {
    onClose();
    onChange(chosen);
  };
  return (
    <Sheet title={words('chooseMonth')} onClose={onClose}>
      <Stepper atLatest={shiftMonth(january, 12) > latest} onStep={by => setJanuary(shiftMonth(january, 12 * by))}>
        <Text variant="heading" align="center">
          {january.slice(0, 4)}
        </Text>
      </Stepper>
      <View className="flex-row flex-wrap gap-2">
        {Array.from({length: 12}, (_, index) => shiftMonth(january, index)).map(option => (
          <Button
            key={option}
            variant={option === month ? 'primary' : 'secondary'}
            title={dates.monthName(option)}
            disabled={option > latest}
            className="w-[30%] grow px-1"
            onPress={pick(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function MonthStepper(props: MonthProps) {
  const {month, latest, onChange} = props;
  const words = useWords();
  const dates = useDates();
  const [choosing, setChoosing] = useState(false);
  return (
    <Stepper atLatest={month >= latest} onStep={by => onChange(shiftMonth(month, by))}>
      <Touch accessibilityHint={words('chooseMonth')} className="justify-center" onPress={() => setChoosing(true)}>
        <Text variant="strong" align="center">
          {dates.month(month)}
        </Text>
      </Touch>
      {choosing && <MonthGrid {...props} onClose={() => setChoosing(false)} />}
    </Stepper>
  );
}
