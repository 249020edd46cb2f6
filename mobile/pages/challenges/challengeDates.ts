import { formatTimeLeft } from '@exerta/domain/challenges/display';
import { hasEnded } from '@exerta/domain/challenges/schedule';
import { addDays, getWeekStart, type LocalDate } from '@exerta/domain/localDate';
import type { Challenge, ChallengeWindow } from '@exerta/domain/schemas/challenge';
import { parseISO } from 'date-fns/parseISO';

import { formatLocalDate, formatRelativeDate, getDeviceDate } from '@/helper/dates';

export const START_DAYS = ['today', 'tomorrow', 'nextMonday'] as const;
type StartDay = (typeof START_DAYS)[number];

/** Returns a window of `dayCount` whole days in the phone's time zone. */
export function buildWindow(
  startDay: StartDay,
  dayCount: number,
  today: LocalDate,
): ChallengeWindow {
  const startDate = {
    today,
    tomorrow: addDays(today, 1),
    nextMonday: addDays(getWeekStart(today), 7),
  }[startDay];
  return {
    startsAt: parseISO(startDate).toISOString(),
    endsAt: parseISO(addDays(startDate, dayCount)).toISOString(),
  };
}

/** Formats the first and last day as "Mon 11 Jan – Sun 17 Jan". */
export function formatWindow(window: ChallengeWindow, today: LocalDate): string {
  return [getDeviceDate(window.startsAt), getLastDate(window)]
    .map((date) => formatRelativeDate(date, today))
    .join(' – ');
}

/** Formats as "Completed 14 Jan", "Ended 17 Jan" or the time left. */
export function formatStatus(challenge: Challenge, now: number): string {
  const completedAt = challenge.entry?.completedAt;
  if (completedAt) return `Completed ${formatLocalDate(getDeviceDate(completedAt), 'd MMM')}`;
  if (hasEnded(challenge, now)) return `Ended ${formatLocalDate(getLastDate(challenge), 'd MMM')}`;
  return formatTimeLeft(challenge, now);
}

// `endsAt` is exclusive.
function getLastDate({ endsAt }: ChallengeWindow): LocalDate {
  return getDeviceDate(Date.parse(endsAt) - 1);
}
