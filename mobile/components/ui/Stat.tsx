import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from './Text';

export interface StatProps {
  label: string;
  value: string;
  unit?: string;
  /** For a figure that changes on screen. */
  isTabular?: boolean;
}

/** A large figure with its unit, above its label. */
export function Stat({ label, value, unit, isTabular }: StatProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`}>
      <View className="flex-row flex-wrap items-baseline gap-x-0.5">
        <Text variant="figure" isTabular={isTabular} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        {unit !== undefined && (
          <Text variant="label" color="muted">
            {unit}
          </Text>
        )}
      </View>
      <Text variant="label" color="muted">
        {label}
      </Text>
    </View>
  );
}

/** Three columns of figures, or two with large system text. */
export function StatGrid({ stats }: { stats: StatProps[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {stats.map((stat) => (
        <View key={stat.label} className={fontScale > 1.15 ? 'w-1/2' : 'w-[33.3%]'}>
          <Stat {...stat} />
        </View>
      ))}
    </View>
  );
}
