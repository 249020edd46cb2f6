import { expect, it } from 'vitest';

import { canJoin, canLeave, listScheduledChallenges } from './schedule';
import { buildChallenge, buildEntry } from '../../test/challengeBuilders';

const END_TIME = Date.parse(buildChallenge().endsAt);

it.each([
  ['hard_hour', '2027-01-03', '2026-12-28', '2027-01-04'],
  ['active_month', '2026-12-31', '2026-12-01', '2027-01-01'],
  ['active_month', '2028-02-29', '2028-02-01', '2028-03-01'],
])('schedules %s on %s from %s until %s', (code, date, startDate, endDate) => {
  const challenge = listScheduledChallenges(date).find((candidate) => candidate.code === code);

  expect(challenge).toMatchObject({ startDate, endDate });
});

it.each([
  ['is offered until the end', null, END_TIME - 1, true],
  ['is not offered from the end on', null, END_TIME, false],
  ['is not offered to a participant', buildEntry(0), END_TIME - 1, false],
])('Join %s', (_, entry, now, isOffered) => {
  expect(canJoin(buildChallenge({ entry }), now)).toBe(isOffered);
});

it.each([
  ['is offered until the end', buildEntry(0), END_TIME - 1, true],
  ['is not offered from the end on', buildEntry(0), END_TIME, false],
  ['is not offered once completed', buildEntry(1200, '2027-01-06T08:20:00Z'), END_TIME - 1, false],
])('Leave %s', (_, entry, now, isOffered) => {
  expect(canLeave(buildChallenge({ entry }), now)).toBe(isOffered);
});
