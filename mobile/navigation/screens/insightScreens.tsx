import { InsightReportScreen } from '@/pages/insights/report/InsightReportScreen';

import { Stack } from '../stack';

export type InsightParamList = {
  InsightReport: { weekStart: string };
};

export const INSIGHT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="InsightReport" component={InsightReportScreen} />
  </Stack.Group>
);
