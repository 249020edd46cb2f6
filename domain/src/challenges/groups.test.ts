import { expect, it } from 'vitest';

import { groupCurrentChallenges } from './groups';
import { buildChallenge, buildEntry } from '../../test/challengeBuilders';
import { TEST_START_TIME } from '../../test/FakeClock';

const NOW = Date.parse(TEST_START_TIME);

it('orders available challenges by their end, then from easy to hard', () => {
  const monthly = buildChallenge({ minEffort: 30, endsAt: '2027-02-01T00:00:00Z' });
  const hard = buildChallenge({ minEffort: 70 });
  const easy = buildChallenge({ minEffort: 50 });

  expect(groupCurrentChallenges([monthly, hard, easy], NOW).available).toEqual([
    easy,
    hard,
    monthly,
  ]);
});

it('puts a completed entry after an incomplete one', () => {
  const completed = buildChallenge({ entry: buildEntry(1200, TEST_START_TIME) });
  const incomplete = buildChallenge({ entry: buildEntry(60) });

  expect(groupCurrentChallenges([completed, incomplete], NOW).joined).toEqual([
    incomplete,
    completed,
  ]);
});

it('drops a challenge that has ended since it was loaded', () => {
  const challenge = buildChallenge({ endsAt: TEST_START_TIME });

  expect(groupCurrentChallenges([challenge], NOW)).toEqual({ joined: [], available: [] });
});
