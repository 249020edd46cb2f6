import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A large value and its unit, for a card whose title names the figure. */
export function Figure({ value, unit }: { value: string; unit?: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1">
      <Text variant="figure">{value}</Text>
      <Text variant="label" color="muted">
        {unit}
      </Text>
    </View>
  );
}
