import { addDays, getWeekStart, type LocalDate } from '@exerta/domain/localDate';
import type { ChallengeWindow } from '@exerta/domain/schemas/challenge';
import { parseISO } from 'date-fns/parseISO';

import { formatRelativeDate, getDeviceDate } from '@/helper/dates';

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
export function formatWindow({ startsAt, endsAt }: ChallengeWindow, today: LocalDate): string {
  const lastIncludedTime = Date.parse(endsAt) - 1;
  return [startsAt, lastIncludedTime]
    .map((time) => formatRelativeDate(getDeviceDate(time), today))
    .join(' – ');
}
