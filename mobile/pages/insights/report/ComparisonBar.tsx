import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';

interface ComparisonBarProps {
  label: string;
  value: string;
  /** 0 to 1. */
  fraction: number;
  color: ColorName;
  /** The earlier figure, drawn as a marker. `description` is read by screen readers. */
  reference: { fraction: number; description: string } | null;
}

export function ComparisonBar({
  label,
  value,
  fraction,
  color,
  reference,
}: ComparisonBarProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={reference ? `${label}: ${value}, ${reference.description}` : `${label}: ${value}`}
      className="flex-row items-center gap-2">
      <Text variant="label" weight="semibold" className="w-[23%]">
        {label}
      </Text>
      <View aria-hidden className="h-4 flex-1 justify-center">
        <ProgressBar label={label} fraction={fraction} color={color} />
        {reference && reference.fraction > 0 && (
          <View className="absolute -ml-px" style={{ left: `${100 * reference.fraction}%` }}>
            <ReferenceMarker />
          </View>
        )}
      </View>
      <Text variant="label" color="muted" isTabular className="w-[20%] text-right">
        {value}
      </Text>
    </View>
  );
}

/** Says what the markers of a card's bars stand for. */
export function ReferenceLegend({ label }: { label: string }): ReactNode {
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-1.5">
      <ReferenceMarker />
      <Text variant="caption" weight="medium" color="muted">
        {label}
      </Text>
    </View>
  );
}

function ReferenceMarker(): ReactNode {
  return <View className="h-4 w-0.5 rounded-full bg-text" />;
}
