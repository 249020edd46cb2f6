import { formatWeekPoints } from '@exerta/domain/insights/formatFigures';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useInsightList } from '@/hooks/useInsights';

/** Links to the newest report until it has been read. */
export function UnreadReportCard(): ReactNode {
  const navigation = useNavigation();
  const insight = useInsightList().data?.[0];
  if (!insight || insight.isRead) return null;

  const { weekStart, workouts, effortPoints, tipTitle } = insight;
  return (
    <Card>
      <ListRow
        icon="stats-chart"
        title="Your weekly report is ready"
        subtitle={workouts === 0 ? tipTitle : `${formatWeekPoints(effortPoints)} · ${tipTitle}`}
        onPress={() => navigation.navigate('InsightReport', { weekStart })}
      />
    </Card>
  );
}
