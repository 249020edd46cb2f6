import { formatCount } from '@exerta/domain/format';
import { describePaceChange } from '@exerta/domain/insights/changes';
import { formatReportPace } from '@exerta/domain/insights/formatFigures';
import { classifyPaceChange } from '@exerta/domain/insights/paceTrend';
import type { PaceTrend } from '@exerta/domain/schemas/insightReport';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';

import { Figure } from './Figure';
import { InfoButton } from './InfoButton';
import { PaceChart, type PaceChartProps } from './PaceChart';

export function PaceCard({ paceTrend, weekStart }: PaceChartProps): ReactNode {
  const { effort, runs, paceSecPerKm, missingRunCount } = paceTrend;
  return (
    <Card title="Pace at the same effort" accessory={<InfoButton topic="pace" />}>
      {paceSecPerKm === null ? (
        <Text color="muted">
          {formatCount(missingRunCount, 'more outdoor run')} of 20 minutes near effort {effort}, and
          you’ll see your pace here.
        </Text>
      ) : (
        <CurrentPace {...paceTrend} paceSecPerKm={paceSecPerKm} />
      )}
      {runs.length > 1 && <PaceChart paceTrend={paceTrend} weekStart={weekStart} />}
    </Card>
  );
}

function CurrentPace({
  effort,
  paceSecPerKm,
  priorPaceSecPerKm,
}: PaceTrend & { paceSecPerKm: number }): ReactNode {
  const { units } = useUser();
  const { value, unit } = formatReportPace(paceSecPerKm, units);
  const isFaster =
    priorPaceSecPerKm !== null && classifyPaceChange(paceSecPerKm, priorPaceSecPerKm) === 'faster';
  return (
    <View>
      <Figure value={value} unit={`${unit} at effort ${effort}`} />
      <Text
        variant="label"
        weight={isFaster ? 'semibold' : 'regular'}
        color={isFaster ? 'success' : 'muted'}>
        {priorPaceSecPerKm === null
          ? 'A comparison needs three such runs in the month before, too.'
          : describePaceChange(paceSecPerKm, priorPaceSecPerKm, units)}
      </Text>
    </View>
  );
}
