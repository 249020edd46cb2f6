import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SCREEN_PADDING, TEXT_STYLES } from '@/constants/theme';
import { useHasLargeText, useTextScale } from '@/hooks/useTextScale';

import { Text } from './Text';

const CARD_PADDING = 18;

/** The mean character width of the widest figures, such as "40,000", relative to the font size. */
const CHARACTER_WIDTH_EM = 0.65;
/** A unit wraps under its figure instead of shrinking it further. */
const MIN_FONT_SIZE_WITH_UNIT = 20;

export interface StatProps {
  label: string;
  value: string;
  unit?: string;
  /** For a figure that changes on screen. */
  isTabular?: boolean;
}

/** A large figure with its unit, above its label. */
export function Stat({
  label,
  value,
  unit,
  isTabular,
  fontSize = TEXT_STYLES.figure.fontSize,
}: StatProps & { fontSize?: number }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`}>
      <View className="flex-row flex-wrap items-baseline gap-x-0.5">
        <Text variant="figure" isTabular={isTabular} style={{ fontSize }}>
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

/**
 * The figures of a full-width card in three columns, or two with large system text. They share
 * the largest font size at which the longest one fits its column.
 */
export function StatGrid({ stats }: { stats: StatProps[] }): ReactNode {
  const { width } = useWindowDimensions();
  const columnCount = useHasLargeText() ? 2 : 3;
  const columnWidth = (width - 2 * (SCREEN_PADDING + CARD_PADDING)) / columnCount;

  const figureScale = useTextScale('figure');
  const fontSize = Math.min(
    TEXT_STYLES.figure.fontSize,
    ...stats.map((stat) => calculateFittingFontSize(stat, columnWidth / figureScale)),
  );
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {stats.map((stat) => (
        <View key={stat.label} className={columnCount === 2 ? 'w-1/2' : 'w-[33.3%]'}>
          <Stat {...stat} fontSize={fontSize} />
        </View>
      ))}
    </View>
  );
}

function calculateFittingFontSize({ value, unit = '' }: StatProps, width: number): number {
  const valueWidthEm = value.length * CHARACTER_WIDTH_EM;
  const unitWidth = unit.length * CHARACTER_WIDTH_EM * TEXT_STYLES.label.fontSize;
  const sizeWithUnit = Math.max((width - unitWidth) / valueWidthEm, MIN_FONT_SIZE_WITH_UNIT);
  return Math.min(width / valueWidthEm, sizeWithUnit);
}
