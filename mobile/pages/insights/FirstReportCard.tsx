import { addWeeks, REPORT_HOUR } from '@exerta/domain/insights/weeks';
import { getWeekStart } from '@exerta/domain/localDate';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatLocalDate, formatTimeOfDay, getDeviceDate } from '@/helper/dates';
import { useUser } from '@/hooks/useUser';

import { StartWorkoutButton } from '../recording/StartWorkoutButton';

export function FirstReportCard(): ReactNode {
  const signUpDate = getDeviceDate(useUser().createdAt);
  const reportDate = addWeeks(getWeekStart(signUpDate), 1);
  const reportTime = formatTimeOfDay(parseISO(reportDate).setHours(REPORT_HOUR));
  return (
    <Card title="Your first report arrives">
      <Text color="muted" className="-mt-2">
        {formatLocalDate(reportDate, 'EEEE d MMMM')} at {reportTime}
      </Text>
      <ListRow icon="stats-chart" title="What you did" subtitle="Totals, zones and highlights" />
      <ListRow
        icon="pulse"
        iconColor="violetText"
        title="How it compares"
        subtitle="Against your own usual week"
      />
      <ListRow
        icon="bulb"
        iconColor="zone3"
        title="What to do next"
        subtitle="One tip and a target"
      />
      <StartWorkoutButton variant="primary" />
    </Card>
  );
}
