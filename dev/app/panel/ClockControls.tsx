import { DAY_MS, MINUTE_MS, SECOND_MS } from '@exerta/domain/clock';
import { Button } from '@exerta/mobile/components/ui/Button';
import { Text } from '@exerta/mobile/components/ui/Text';
import { format } from 'date-fns/format';
import { nextMonday } from 'date-fns/nextMonday';
import { subHours } from 'date-fns/subHours';
import { useTransition, type ReactNode } from 'react';
import { View } from 'react-native';

import { advanceClocks, simulatedClock } from '../simulation';

const REPORT_HOUR = 6;

const CLOCK_STEPS = [
  { label: '+5 s', getDurationMs: () => 5 * SECOND_MS },
  { label: '+15 s', getDurationMs: () => 15 * SECOND_MS },
  { label: '+1 min', getDurationMs: () => MINUTE_MS },
  { label: '+5 min', getDurationMs: () => 5 * MINUTE_MS },
  { label: '+1 day', getDurationMs: () => DAY_MS },
  { label: 'Next Monday 06:00', getDurationMs: getTimeUntilNextReport },
];

export function ClockControls(): ReactNode {
  const [isAdvancing, startTransition] = useTransition();
  return (
    <View className="gap-2">
      <Text weight="semibold">Clock: {format(simulatedClock.now(), 'EEE d MMM, HH:mm')}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {CLOCK_STEPS.map(({ label, getDurationMs }) => (
          <Button
            key={label}
            variant="raised"
            size="small"
            label={label}
            isDisabled={isAdvancing}
            onPress={() => startTransition(() => advanceClocks(getDurationMs()))}
          />
        ))}
      </View>
    </View>
  );
}

function getTimeUntilNextReport(): number {
  const now = simulatedClock.now();
  return nextMonday(subHours(now, REPORT_HOUR)).setHours(REPORT_HOUR, 0, 0, 0) - now;
}
