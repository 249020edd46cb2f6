import { PlanScreen } from '@/pages/plans/PlanScreen';
import { PlansScreen } from '@/pages/plans/PlansScreen';

import { Stack } from '../stack';

export type PlanParamList = {
  Plans: undefined;
  Plan: { planId: string };
};

export const PLAN_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Plans" component={PlansScreen} />
    <Stack.Screen name="Plan" component={PlanScreen} />
  </Stack.Group>
);
