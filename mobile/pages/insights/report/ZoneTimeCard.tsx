import { formatDuration } from '@exerta/domain/format';
import type { WorkoutTotals } from '@exerta/domain/workout/totals';
import { getZoneValue, ZONE_NUMBERS, ZONES, type ZoneValues } from '@exerta/domain/zones';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { getZoneColor } from '@/constants/theme';

import { ComparisonBar, ReferenceLegend } from './ComparisonBar';
import { InfoButton } from './InfoButton';

interface ZoneTimeCardProps {
  zoneSec: ZoneValues;
  priorTotals: WorkoutTotals;
}

export function ZoneTimeCard({ zoneSec, priorTotals }: ZoneTimeCardProps): ReactNode {
  const hasPriorWeek = priorTotals.workoutCount > 0;
  const maxSec = Math.max(...zoneSec, ...priorTotals.zoneSec);
  return (
    <Card title="Time in zones" accessory={<InfoButton topic="zones" />}>
      {ZONE_NUMBERS.map((zone) => {
        const durationSec = getZoneValue(zoneSec, zone);
        const priorDurationSec = getZoneValue(priorTotals.zoneSec, zone);
        const reference = {
          fraction: priorDurationSec / maxSec,
          description: `${formatDuration(priorDurationSec)} the week before`,
        };
        return (
          <ComparisonBar
            key={zone}
            label={`${zone} ${ZONES[zone].name}`}
            value={formatDuration(durationSec)}
            fraction={durationSec / maxSec}
            color={getZoneColor(zone)}
            reference={hasPriorWeek ? reference : null}
          />
        );
      })}
      {hasPriorWeek && <ReferenceLegend label="The week before" />}
    </Card>
  );
}
