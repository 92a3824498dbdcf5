import {dateToDay, dayToDate} from '@ayar/core/text/calendar';
import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {View} from 'react-native';

import {Button, Sheet} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import type {DatePickerProps} from '@/services/device';
import {useColours} from '@/theme/colours';

/** iOS's calendar in the app's sheet. Turning its month wheel also changes the day, so the choice waits for Done. */
export function DateSheet({title, value, latest, onPick, onClose}: DatePickerProps) {
  const common = useCommonWords();
  const [day, setDay] = useState(value);
  return (
    <Sheet title={title} onClose={onClose} footer={<Button title={common('done')} onPress={() => onPick(day)} />}>
      <View className="items-center">
        <DateTimePicker
          mode="date"
          display="inline"
          value={dayToDate(day)}
          maximumDate={dayToDate(latest)}
          accentColor={useColours().primary}
          onValueChange={(_, date) => setDay(dateToDay(date))}
        />
      </View>
    </Sheet>
  );
}
