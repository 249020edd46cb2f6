import { formatCount, formatNumber } from '@exerta/domain/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface HeroPointsProps {
  effortPoints: number;
  singularUnit: 'point' | 'effort point';
}

/** A week's whole points, on the hero gradient. */
export function HeroPoints({ effortPoints, singularUnit }: HeroPointsProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={formatCount(effortPoints, singularUnit)}
      className="-my-1 flex-row flex-wrap items-baseline gap-x-2">
      <Text variant="hero" color="white">
        {formatNumber(effortPoints)}
      </Text>
      <Text color="white">
        {Math.round(effortPoints) === 1 ? singularUnit : `${singularUnit}s`}
      </Text>
    </View>
  );
}
