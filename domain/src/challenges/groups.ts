import { hasEnded } from './schedule';
import type { Challenge } from '../schemas/challenge';

export interface ChallengeGroups {
  /** Incomplete entries come before completed ones. */
  joined: Challenge[];
  available: Challenge[];
}

/** Groups the challenges that have not ended at `now`: the first to end first, then the easiest. */
export function groupCurrentChallenges(challenges: Challenge[], now: number): ChallengeGroups {
  const currentChallenges = challenges
    .filter((challenge) => !hasEnded(challenge, now))
    .sort(
      (first, second) =>
        Date.parse(first.endsAt) - Date.parse(second.endsAt) ||
        first.minEffort - second.minEffort ||
        first.targetMinutes - second.targetMinutes,
    );
  return {
    joined: [
      ...currentChallenges.filter(({ entry }) => entry && !entry.completedAt),
      ...currentChallenges.filter(({ entry }) => entry?.completedAt),
    ],
    available: currentChallenges.filter(({ entry }) => !entry),
  };
}
