import type { Challenge, ChallengeEntry, ChallengeWindow } from '@exerta/domain/schemas/challenge';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';

import { getWindowInTimeZone } from './publicChallenges';
import type { ChallengeEntryRow, ChallengeRow } from './tables';

/** A challenge with the viewer's entry. */
export interface ChallengeViewRow {
  challenge: ChallengeRow;
  entry: ChallengeEntryRow | null;
  creator: PublicUser | null;
}

export function convertChallengeRow(row: ChallengeViewRow, timeZone: string): Challenge {
  const { creatorId, recurrenceKey, ...fields } = row.challenge;
  const { startsAt, endsAt } = getViewerWindow(row, timeZone);
  return {
    ...fields,
    startsAt,
    endsAt,
    isPublic: recurrenceKey !== null,
    creator: row.creator,
    entry: row.entry && convertEntryRow(row.entry),
  };
}

export function convertEntryRow(row: ChallengeEntryRow): ChallengeEntry {
  const { challengeId, userId, progressSec, completedAt } = row;
  return { challengeId, userId, progressSec, progressMin: progressSec / 60, completedAt };
}

function getViewerWindow(
  { challenge, entry }: ChallengeViewRow,
  timeZone: string,
): ChallengeWindow {
  if (entry) return entry;
  return challenge.recurrenceKey === null ? challenge : getWindowInTimeZone(challenge, timeZone);
}
