import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatRelativeDate, formatTimeOfDay, getDeviceDate } from '@/helper/dates';
import { useCurrentMinute } from '@/hooks/useClock';
import { useServices } from '@/hooks/useRuntime';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

interface StartTimeFieldProps extends Pick<DateTimePickerProps, 'value' | 'onChange'> {
  errorMessage?: string;
}

export function StartTimeField({ value, onChange, errorMessage }: StartTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const now = useCurrentMinute();
  const [openMode, setOpenMode] = useState<DateTimePickerProps['mode'] | null>(null);
  const buttons = [
    {
      mode: 'date',
      icon: 'calendar-outline',
      label: formatRelativeDate(getDeviceDate(value), getDeviceDate(now)),
    },
    { mode: 'time', icon: 'time-outline', label: formatTimeOfDay(value) },
  ] as const;

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label" weight="semibold">
        Start
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {buttons.map(({ mode, icon, label }) => (
          <Button
            key={mode}
            aria-label={`Start ${mode}: ${label}`}
            variant={mode === openMode ? 'primary' : 'raised'}
            size="small"
            icon={icon}
            label={label}
            onPress={() => {
              Keyboard.dismiss();
              setOpenMode(mode === openMode ? null : mode);
            }}
            className="grow"
          />
        ))}
      </View>
      {errorMessage !== undefined && (
        <Text role="alert" aria-live="polite" variant="label" color="error">
          {errorMessage}
        </Text>
      )}
      {openMode && (
        <View className="items-center">
          <DateTimePicker
            key={openMode}
            mode={openMode}
            value={value}
            maxValue={now}
            onChange={onChange}
            onClose={() => setOpenMode(null)}
          />
        </View>
      )}
    </View>
  );
}
