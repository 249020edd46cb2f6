import { tzOffset } from '@date-fns/tz';
import { listScheduledChallenges } from '@exerta/domain/challenges/schedule';
import { formatInstant, HOUR_MS, MINUTE_MS } from '@exerta/domain/clock';
import type { LocalDate } from '@exerta/domain/localDate';
import type { ChallengeWindow } from '@exerta/domain/schemas/challenge';

import { challenges } from './tables';
import type { Database } from '../db/connection';
import { getLocalDate } from '../timeZone';

/** Every local time lies between these offsets from UTC. */
const EXTREME_OFFSETS_MS = [-12 * HOUR_MS, 14 * HOUR_MS];

/** Creates the public challenges that are running in any time zone at `now`, unless they exist. */
export async function createPublicChallenges(db: Database, now: number): Promise<void> {
  const rows = EXTREME_OFFSETS_MS.flatMap((offsetMs) =>
    listScheduledChallenges(getLocalDate(now + offsetMs, 'UTC')),
  ).map(({ code, startDate, endDate, ...fields }) => ({
    ...fields,
    recurrenceKey: `${code}:${startDate}`,
    startsAt: getUtcMidnight(startDate),
    endsAt: getUtcMidnight(endDate),
  }));
  await db.insert(challenges).values(rows).onConflictDoNothing();
}

/** A public challenge runs from midnight to midnight in each participant's own time zone. */
export function getWindowInTimeZone(utcWindow: ChallengeWindow, timeZone: string): ChallengeWindow {
  return {
    startsAt: convertUtcMidnight(utcWindow.startsAt, timeZone),
    endsAt: convertUtcMidnight(utcWindow.endsAt, timeZone),
  };
}

export function getUtcMidnight(date: LocalDate): string {
  return `${date}T00:00:00.000Z`;
}

function convertUtcMidnight(utcMidnight: string, timeZone: string): string {
  const utcTime = Date.parse(utcMidnight);
  const estimatedTime = utcTime - tzOffset(timeZone, new Date(utcTime)) * MINUTE_MS;
  // The offset is read again because it can change between the two midnights.
  return formatInstant(utcTime - tzOffset(timeZone, new Date(estimatedTime)) * MINUTE_MS);
}
