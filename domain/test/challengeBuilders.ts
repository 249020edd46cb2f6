import { TEST_USER_ID } from './builders';
import type { Challenge, ChallengeCreate, ChallengeEntry } from '../src/schemas/challenge';

/** The default needs 20 minutes at effort 70 in the week of `TEST_START_TIME`. */
export function buildChallengeFields(overrides: Partial<ChallengeCreate> = {}): ChallengeCreate {
  return {
    id: crypto.randomUUID(),
    title: 'Hard twenty',
    minEffort: 70,
    targetMinutes: 20,
    startsAt: '2027-01-04T00:00:00.000Z',
    endsAt: '2027-01-11T00:00:00.000Z',
    ...overrides,
  };
}

export function buildChallenge(overrides: Partial<Challenge> = {}): Challenge {
  return { ...buildChallengeFields(), isPublic: true, creator: null, entry: null, ...overrides };
}

export function buildEntry(progressSec: number, completedAt: string | null = null): ChallengeEntry {
  return {
    challengeId: crypto.randomUUID(),
    userId: TEST_USER_ID,
    progressSec,
    progressMin: progressSec / 60,
    completedAt,
  };
}
