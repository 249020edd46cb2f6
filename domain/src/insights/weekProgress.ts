import { formatNumber } from '../format';
import { getWeekdayName, getWeekStart, type LocalDate } from '../localDate';
import { addWeeks } from './weeks';
import type { ReportSummary } from '../schemas/insightReport';

/** Returns the target of the week of `today`, or null until last week's report has set one. */
export function findCurrentTarget(
  reports: Pick<ReportSummary, 'weekStart' | 'nextTarget'>[],
  today: LocalDate,
): number | null {
  const lastWeekStart = addWeeks(getWeekStart(today), -1);
  return reports.find((report) => report.weekStart === lastWeekStart)?.nextTarget ?? null;
}

/** Compares whole points with `lastWeekPoints`, last week's through the weekday of `today`. */
export function describeWeekProgress(
  effortPoints: number,
  lastWeekPoints: number,
  today: LocalDate,
): string {
  if (effortPoints === 0 && lastWeekPoints === 0) return 'Any workout gets the week started';
  const difference = Math.round(effortPoints) - Math.round(lastWeekPoints);
  const reference = `last week by ${getWeekdayName(today)}`;
  if (difference === 0) return `The same as ${reference}`;
  return `${formatNumber(Math.abs(difference))} ${difference > 0 ? 'more' : 'fewer'} than ${reference}`;
}
