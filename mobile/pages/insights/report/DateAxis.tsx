import type { LocalDate } from '@exerta/domain/localDate';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatLocalDate } from '@/helper/dates';

/** The first and last of a chart's `dates`, with `caption` between them. */
export function DateAxis({ dates, caption }: { dates: LocalDate[]; caption?: string }): ReactNode {
  const dateLabels = dates.map((date) => formatLocalDate(date, 'd MMM'));
  return (
    <View aria-hidden className="flex-row justify-between gap-2">
      {[dateLabels[0], caption, dateLabels.at(-1)].map((label, index) => (
        <Text key={index} variant="caption" weight="medium" color="muted" className="shrink">
          {label}
        </Text>
      ))}
    </View>
  );
}
