import { formatElapsedTime } from '@exerta/domain/format';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';

import { Text } from '../ui/Text';

/** A value at a chart's cursor. One with a `color` is emphasized. */
export interface CursorReading {
  text: string;
  color?: ColorName;
}

interface CursorReadoutProps {
  cursorT: number | null;
  readings: CursorReading[];
}

/** Stays on one line, so the chart under it does not move. The chart itself speaks these values. */
export function CursorReadout({ cursorT, readings }: CursorReadoutProps): ReactNode {
  return (
    <Text aria-hidden variant="compactLabel" color="muted" numberOfLines={1} adjustsFontSizeToFit>
      {cursorT === null ? (
        'Drag across the chart to see any moment'
      ) : (
        <Text variant="compactLabel" weight="semibold" isTabular>
          {formatElapsedTime(cursorT)}
        </Text>
      )}
      {readings.map(({ text, color }, index) => (
        <Text
          key={index}
          variant="compactLabel"
          color={color ?? 'muted'}
          weight={color ? 'semibold' : 'regular'}
          isTabular>
          {` · ${text}`}
        </Text>
      ))}
    </Text>
  );
}
