import { MISSING_VALUE } from '@exerta/domain/format';
import type { IntervalSummary } from '@exerta/domain/workout/intervals';
import { getZone } from '@exerta/domain/zones';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { getZoneTextColor } from '@/constants/theme';

const INITIAL_ROW_COUNT = 12;
const ROW_COUNT_INCREMENT = 50;

export interface IntervalColumn {
  title: string;
  flex: number;
  getText: (interval: IntervalSummary, index: number) => string;
}

interface IntervalTableProps {
  title: string;
  intervals: IntervalSummary[];
  /** The columns before the average effort. */
  columns: IntervalColumn[];
  /** Adds a bar of this length, from 0 to 1, to each row. */
  getBarFraction?: (interval: IntervalSummary) => number;
}

export function IntervalTable({
  title,
  intervals,
  columns,
  getBarFraction,
}: IntervalTableProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Card title={title}>
      <View className="gap-1.5">
        <View aria-hidden className="flex-row">
          {columns.map((column) => (
            <Text key={column.title} variant="caption" color="muted" style={{ flex: column.flex }}>
              {column.title}
            </Text>
          ))}
          {getBarFraction && <View className="flex-[7]" />}
          <Text variant="caption" color="muted" className="min-w-12 text-right">
            Effort
          </Text>
        </View>
        {intervals.slice(0, rowCount).map((interval, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={describeRow(columns, interval, index)}
            className="flex-row items-center">
            {columns.map((column, columnIndex) => (
              <Text
                key={column.title}
                variant="compactLabel"
                weight={columnIndex === 0 ? 'bold' : 'medium'}
                style={{ flex: column.flex }}>
                {column.getText(interval, index)}
              </Text>
            ))}
            {getBarFraction && (
              <View aria-hidden className="flex-[7]">
                <ProgressBar label={title} fraction={getBarFraction(interval)} height={8} />
              </View>
            )}
            <View className="min-w-12 items-end">
              <EffortTag effort={interval.avgEffort} />
            </View>
          </View>
        ))}
      </View>
      {intervals.length > rowCount && (
        <Button
          variant="raised"
          size="small"
          label={`Show more ${title.toLowerCase()}`}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </Card>
  );
}

function EffortTag({ effort }: { effort: number | null }): ReactNode {
  if (effort === null) return <Tag label={MISSING_VALUE} color="muted" />;
  return <Tag label={`${effort}`} color={getZoneTextColor(getZone(effort))} />;
}

function describeRow(columns: IntervalColumn[], interval: IntervalSummary, index: number): string {
  const cells = columns.map((column) => `${column.title} ${column.getText(interval, index)}`);
  return `${cells.join(', ')}, Effort ${interval.avgEffort ?? 'unknown'}`;
}
