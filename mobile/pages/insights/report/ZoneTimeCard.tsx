import { formatDuration } from '@exerta/domain/format';
import {
  getZoneValue,
  ZONE_NUMBERS,
  ZONES,
  type Zone,
  type ZoneValues,
} from '@exerta/domain/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getZoneColor } from '@/constants/theme';
import { useTextScale } from '@/hooks/useTextScale';

import { InfoButton } from './InfoButton';

const MARKER_CLASS = 'h-4 w-0.5 rounded-full bg-text';

interface ZoneTimes {
  zoneSec: ZoneValues;
  priorZoneSec: ZoneValues;
}

export function ZoneTimeCard({ zoneSec, priorZoneSec }: ZoneTimes): ReactNode {
  return (
    <Card title="Time in zones" accessory={<InfoButton topic="zones" />}>
      {ZONE_NUMBERS.map((zone) => (
        <ZoneRow key={zone} zone={zone} zoneSec={zoneSec} priorZoneSec={priorZoneSec} />
      ))}
      {priorZoneSec.some((durationSec) => durationSec > 0) && (
        <View aria-hidden className="flex-row items-center justify-center gap-1.5">
          <View className={MARKER_CLASS} />
          <Text variant="caption" weight="medium" color="muted">
            The week before
          </Text>
        </View>
      )}
    </Card>
  );
}

function ZoneRow({ zone, zoneSec, priorZoneSec }: ZoneTimes & { zone: Zone }): ReactNode {
  const textScale = useTextScale('compactLabel');
  const label = `${zone} ${ZONES[zone].name}`;
  const durationSec = getZoneValue(zoneSec, zone);
  const priorDurationSec = getZoneValue(priorZoneSec, zone);
  const maxSec = Math.max(1, ...zoneSec, ...priorZoneSec);
  return (
    <View
      accessible
      role="group"
      aria-label={`Zone ${label}: ${formatDuration(durationSec)}, ${formatDuration(priorDurationSec)} the week before`}
      className="flex-row items-center gap-2">
      <Text variant="compactLabel" weight="semibold" style={{ minWidth: 66 * textScale }}>
        {label}
      </Text>
      <View aria-hidden className="h-4 flex-1 justify-center">
        <ProgressBar label={label} fraction={durationSec / maxSec} color={getZoneColor(zone)} />
        {priorDurationSec > 0 && (
          <View
            className={`absolute -ml-px ${MARKER_CLASS}`}
            style={{ left: `${(100 * priorDurationSec) / maxSec}%` }}
          />
        )}
      </View>
      <Text
        variant="compactLabel"
        color="muted"
        isTabular
        className="text-right"
        style={{ minWidth: 58 * textScale }}>
        {formatDuration(durationSec)}
      </Text>
    </View>
  );
}
