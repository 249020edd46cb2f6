import { expect, it } from 'vitest';

import { groupBadges } from './badgeGroups';

it('puts the newest earned badge first', () => {
  const older = { earnedAt: '2027-01-04T08:00:00Z', progress: null };
  const newer = { earnedAt: '2027-01-05T08:00:00Z', progress: null };

  expect(groupBadges([older, newer]).earned).toEqual([newer, older]);
});

it('puts the locked badge with the most progress first', () => {
  const started = { earnedAt: null, progress: { fraction: 0.1 } };
  const almostEarned = { earnedAt: null, progress: { fraction: 0.9 } };

  expect(groupBadges([started, almostEarned]).locked).toEqual([almostEarned, started]);
});
