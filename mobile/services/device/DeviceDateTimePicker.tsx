import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

export const DeviceDateTimePicker = Platform.OS === 'android' ? DialogPicker : WheelPicker;

function WheelPicker({ mode, value, maxValue, onChange }: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      display="spinner"
      mode={mode}
      value={new Date(value)}
      maximumDate={mode === 'date' ? new Date(maxValue) : undefined}
      onValueChange={(_, date) => onChange(date.getTime())}
    />
  );
}

// The library's component resets the open dialog to `value` whenever a callback prop changes.
function DialogPicker({ mode, value, maxValue, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      maximumDate: new Date(maxValue),
      onValueChange(_, date) {
        onClose();
        onChange(date.getTime());
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}
