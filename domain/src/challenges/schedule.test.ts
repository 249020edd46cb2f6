import { expect, it } from 'vitest';

import { listScheduledChallenges } from './schedule';

it.each([
  ['hard_hour', '2027-01-03', '2026-12-28', '2027-01-04'],
  ['active_month', '2026-12-31', '2026-12-01', '2027-01-01'],
  ['active_month', '2028-02-29', '2028-02-01', '2028-03-01'],
])('schedules %s on %s from %s until %s', (code, date, startDate, endDate) => {
  const challenge = listScheduledChallenges(date).find((candidate) => candidate.code === code);

  expect(challenge).toMatchObject({ startDate, endDate });
});
