import { formatElapsedTime } from '@exerta/domain/format';
import { sumBy } from '@exerta/domain/math';
import { calculatePercentages } from '@exerta/domain/percentages';
import type { Timeline } from '@exerta/domain/schemas/timeline';
import { calculateTargetTime } from '@exerta/domain/workout/targetTime';
import { getZoneValue, ZONE_NUMBERS, ZONES, type ZoneValues } from '@exerta/domain/zones';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getZoneColor, type ColorName } from '@/constants/theme';
import { useTextScale } from '@/hooks/useTextScale';

interface TimeShare {
  label: string;
  durationSec: number;
  color: ColorName;
}

export function ZonesCard({ zoneSec }: { zoneSec: ZoneValues }): ReactNode {
  const shares = ZONE_NUMBERS.map((zone) => ({
    label: `${zone} ${ZONES[zone].name}`,
    durationSec: getZoneValue(zoneSec, zone),
    color: getZoneColor(zone),
  }));
  return <TimeShareCard title="Time in zones" shares={shares} />;
}

export function TargetCard({ timeline }: { timeline: Timeline }): ReactNode {
  const { below, on, above } = useMemo(() => calculateTargetTime(timeline), [timeline]);
  const shares: TimeShare[] = [
    { label: 'Below', durationSec: below, color: 'muted' },
    { label: 'On target', durationSec: on, color: 'violet' },
    { label: 'Above', durationSec: above, color: 'muted' },
  ];
  return <TimeShareCard title="Time in target" shares={shares} />;
}

/** Renders nothing when `shares` hold no time. */
function TimeShareCard({ title, shares }: { title: string; shares: TimeShare[] }): ReactNode {
  const textScale = useTextScale('compactLabel');
  const totalSec = sumBy(shares, (share) => share.durationSec);
  if (totalSec === 0) return null;
  const percentages = calculatePercentages(shares.map((share) => share.durationSec));
  return (
    <Card title={title}>
      {shares.map(({ label, durationSec, color }, index) => {
        const time = formatElapsedTime(durationSec);
        const percentage = `${percentages[index]}%`;
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${time}, ${percentage}`}
            className="flex-row items-center">
            <Text
              variant="compactLabel"
              weight="semibold"
              className="shrink"
              style={{ width: 70 * textScale }}>
              {label}
            </Text>
            <View aria-hidden className="flex-1">
              <ProgressBar label={label} fraction={durationSec / totalSec} color={color} />
            </View>
            <Text
              variant="compactLabel"
              weight="semibold"
              className="text-right"
              style={{ minWidth: 58 * textScale }}>
              {time}
            </Text>
            <Text
              variant="compactLabel"
              color="muted"
              className="text-right"
              style={{ minWidth: 46 * textScale }}>
              {percentage}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
