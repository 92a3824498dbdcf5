import {type PropsWithChildren, useState} from 'react';

import {Touch} from '@/components/ui';
import {useServices} from '@/services';
import type {DatePickerProps} from '@/services/device';

/** Opens the system's date picker. */
export function DayButton({
  children,
  className,
  onPick,
  ...picker
}: PropsWithChildren<Omit<DatePickerProps, 'onClose'> & {className?: string}>) {
  const {DatePicker} = useServices();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch accessibilityHint={picker.title} className={className} onPress={() => setOpen(true)}>
        {children}
      </Touch>
      {open && (
        <DatePicker
          {...picker}
          onClose={() => setOpen(false)}
          onPick={day => {
            setOpen(false);
            onPick(day);
          }}
        />
      )}
    </>
  );
}
