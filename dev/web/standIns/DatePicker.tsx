import {useState} from 'react';

import {Button, Sheet} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import type {DatePickerProps} from '@/services/device';

export function DatePicker({title, value, latest, onPick, onClose}: DatePickerProps) {
  const common = useCommonWords();
  const [day, setDay] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button title={common('done')} disabled={day < '1900' || day > latest} onPress={() => onPick(day)} />}>
      <input
        type="date"
        aria-label={common('date')}
        value={day}
        max={latest}
        onChange={event => setDay(event.target.value)}
        style={{padding: 14, borderRadius: 14, font: '17px Vazirmatn-Medium', color: '#000'}}
      />
    </Sheet>
  );
}
