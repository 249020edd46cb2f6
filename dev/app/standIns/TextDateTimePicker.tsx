import { TextField } from '@exerta/mobile/components/ui/TextField';
import type { DateTimePickerProps } from '@exerta/mobile/services/dateTimePicker';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

const FIELDS = {
  date: { label: 'Date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Time', pattern: 'HH:mm' },
};

/** A text field in place of the native picker, which has no browser form. */
export function TextDateTimePicker({
  mode,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const { label, pattern } = FIELDS[mode];
  return (
    <TextField
      label={label}
      autoFocus
      defaultValue={format(value, pattern)}
      onChangeText={(text) => {
        const date = parse(text, pattern, value);
        if (text.length !== pattern.length || !isValid(date)) return;
        const previousDate = new Date(value);
        if (mode === 'date') date.setHours(previousDate.getHours(), previousDate.getMinutes());
        onChange(date.getTime());
      }}
      onSubmitEditing={onClose}
    />
  );
}
