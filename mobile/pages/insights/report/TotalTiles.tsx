import { compareTotals, type TotalComparison } from '@exerta/domain/insights/changes';
import type { InsightDetail } from '@exerta/domain/schemas/insight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';

import { Figure } from './Figure';

export function TotalTiles({
  totals,
  priorTotals,
}: Pick<InsightDetail, 'totals' | 'priorTotals'>): ReactNode {
  const { units } = useUser();
  return (
    <View className="flex-row flex-wrap gap-3">
      {compareTotals(totals, priorTotals, units).map((comparison) => (
        <TotalTile key={comparison.label} {...comparison} />
      ))}
    </View>
  );
}

function TotalTile({ label, value, unit, change, isIncrease }: TotalComparison): ReactNode {
  const labelParts = [`${label}:`, value, unit, change && `(${change} on the week before)`];
  return (
    <View
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(' ')}
      className="grow basis-2/5 justify-between gap-0.5 rounded-card bg-card px-4 py-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-1">
        <Text variant="label" color="muted">
          {label}
        </Text>
        {change !== null && (
          <Text variant="caption" color={isIncrease ? 'primaryText' : 'muted'}>
            {change}
          </Text>
        )}
      </View>
      <Figure value={value} unit={unit} />
    </View>
  );
}
