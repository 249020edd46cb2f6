import { formatElapsedTime } from '@exerta/domain/format';
import { getZoneValue, ZONE_NUMBERS, ZONES, type Zone } from '@exerta/domain/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getZoneColor } from '@/constants/theme';
import { useTextScale } from '@/hooks/useTextScale';

import { LINE_STYLES } from './lineStyles';
import type { WorkoutPair } from './useComparison';

interface ZoneRowProps {
  zone: Zone;
  firstSec: number;
  secondSec: number;
  /** The time that fills a bar. */
  maxSec: number;
}

export function ZoneComparison({ first, second }: WorkoutPair): ReactNode {
  const maxSec = Math.max(...first.zoneSec, ...second.zoneSec);
  return (
    <Card title="Time in zones">
      {ZONE_NUMBERS.map((zone) => (
        <ZoneRow
          key={zone}
          zone={zone}
          firstSec={getZoneValue(first.zoneSec, zone)}
          secondSec={getZoneValue(second.zoneSec, zone)}
          maxSec={maxSec}
        />
      ))}
    </Card>
  );
}

/** Two bars that grow outward from the zone's number. */
function ZoneRow({ zone, firstSec, secondSec, maxSec }: ZoneRowProps): ReactNode {
  const timeStyle = { minWidth: 56 * useTextScale('compactLabel') };
  const { name } = ZONES[zone];
  const firstTime = formatElapsedTime(firstSec);
  const secondTime = formatElapsedTime(secondSec);
  return (
    <View
      accessible
      role="group"
      aria-label={`Zone ${zone}, ${name}: ${firstTime} and ${secondTime}`}
      className="flex-row items-center">
      <Text
        variant="compactLabel"
        weight="medium"
        color={LINE_STYLES.first.color}
        style={timeStyle}>
        {firstTime}
      </Text>
      <View aria-hidden className="flex-1" style={{ transform: [{ scaleX: -1 }] }}>
        <ProgressBar label={name} fraction={firstSec / maxSec} color={getZoneColor(zone)} />
      </View>
      <Text variant="compactLabel" weight="bold" className="min-w-8 text-center">
        Z{zone}
      </Text>
      <View aria-hidden className="flex-1">
        <ProgressBar label={name} fraction={secondSec / maxSec} color={getZoneColor(zone)} />
      </View>
      <Text
        variant="compactLabel"
        weight="medium"
        color={LINE_STYLES.second.color}
        className="text-right"
        style={timeStyle}>
        {secondTime}
      </Text>
    </View>
  );
}
