import {dateToDay, dayToDate} from '@ayar/core/text/calendar';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';

import {useCommonWords} from '@/i18n/common';
import type {DatePickerProps} from '@/services/device';

const SATURDAY = 6;

/** Android's own dialog. Its months follow the system's language; its buttons follow the app's. */
export function DateDialog({value, latest, onPick, onClose}: DatePickerProps) {
  const common = useCommonWords();
  // Opening the dialog again for each new callback would undo the day that was just touched.
  const callbacks = useRef({onPick, onClose});
  useEffect(() => void (callbacks.current = {onPick, onClose}));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dayToDate(value),
      maximumDate: dayToDate(latest),
      firstDayOfWeek: SATURDAY,
      positiveButton: {label: common('done')},
      negativeButton: {label: common('cancel')},
      onValueChange: (_, date) => callbacks.current.onPick(dateToDay(date)),
      onDismiss: () => callbacks.current.onClose(),
      onError: () => callbacks.current.onClose(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, latest, common]);

  return null;
}
