import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@exerta/domain/clock';
import { planInputSchema } from '@exerta/domain/schemas/plan';
import type { ServerContext } from '@exerta/server/context';
import { grantPlan, savePlan } from '@exerta/server/plans/mutations';

import type { LoginUsers } from './seedHistories';

const PLANS = [
  {
    title: '10K tempo builder',
    steps: [
      { name: 'Warm-up jog', durationSec: 600, targetLow: 40, targetHigh: 55 },
      ...[1, 2, 3, 4].flatMap((round) => [
        { name: `Tempo ${round} of 4`, durationSec: 240, targetLow: 70, targetHigh: 80 },
        { name: 'Recovery jog', durationSec: 120, targetLow: 50, targetHigh: 60 },
      ]),
      { name: 'Cool-down walk', durationSec: 300, targetLow: 25, targetHigh: 45 },
    ],
  },
  {
    title: 'Strength for runners',
    steps: [
      { name: 'Rowing warm-up', durationSec: 300, targetLow: 35, targetHigh: 50 },
      { name: 'Goblet squats', reps: 12, targetLow: 55, targetHigh: 69 },
      { name: 'Walking lunges', reps: 20, targetLow: 60, targetHigh: 75 },
      { name: 'Romanian deadlifts', reps: 10, targetLow: 55, targetHigh: 69 },
      { name: 'Kettlebell swings', reps: 20, targetLow: 70, targetHigh: 84 },
      { name: 'Side plank', durationSec: 90, targetLow: 45, targetHigh: 60 },
      { name: 'Stretching', durationSec: 300, targetLow: 15, targetHigh: 35 },
    ],
  },
  {
    title: 'Hill sprints',
    steps: [
      { name: 'Warm-up jog', durationSec: 480, targetLow: 40, targetHigh: 55 },
      ...[1, 2, 3, 4, 5].flatMap((round) => [
        { name: `Sprint ${round} of 5`, durationSec: 45, targetLow: 85, targetHigh: 100 },
        { name: 'Walk back down', durationSec: 135, targetLow: 45, targetHigh: 65 },
      ]),
      { name: 'Cool-down jog', durationSec: 420, targetLow: 35, targetHigh: 49 },
    ],
  },
];

export async function seedPlans({ db, clock }: ServerContext, logins: LoginUsers): Promise<void> {
  for (const [index, content] of PLANS.entries()) {
    const { plan } = await savePlan(db, randomUUID(), planInputSchema.parse(content));
    await grantPlan(db, plan.id, logins.runner.email, clock.now() - index * HOUR_MS);
  }
}
