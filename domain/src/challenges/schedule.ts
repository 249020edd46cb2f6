import { addDays, getWeekStart, type LocalDate } from '../localDate';
import type { Challenge, ChallengeWindow } from '../schemas/challenge';

interface ChallengeTemplate {
  code: string;
  title: string;
  minEffort: number;
  targetMinutes: number;
}

interface ScheduledChallenge extends ChallengeTemplate {
  startDate: LocalDate;
  /** Exclusive. */
  endDate: LocalDate;
}

const WEEKLY_TEMPLATES: ChallengeTemplate[] = [
  { code: 'get_moving', title: 'Get moving', minEffort: 30, targetMinutes: 60 },
  { code: 'steady_150', title: 'Steady 150', minEffort: 50, targetMinutes: 150 },
  { code: 'hard_twenty', title: 'Hard twenty', minEffort: 70, targetMinutes: 20 },
  { code: 'hard_hour', title: 'Hard hour', minEffort: 70, targetMinutes: 60 },
];

const MONTHLY_TEMPLATES: ChallengeTemplate[] = [
  { code: 'active_month', title: 'Active month', minEffort: 30, targetMinutes: 400 },
  { code: 'brisk_300', title: 'Brisk 300', minEffort: 60, targetMinutes: 300 },
  { code: 'max_30', title: 'To the max', minEffort: 85, targetMinutes: 30 },
];

/** Returns the public challenges of the week and the month that contain `date`. */
export function listScheduledChallenges(date: LocalDate): ScheduledChallenge[] {
  const weekStart = getWeekStart(date);
  const monthStart = getMonthStart(date);
  const week = { startDate: weekStart, endDate: addDays(weekStart, 7) };
  const month = { startDate: monthStart, endDate: getMonthStart(addDays(monthStart, 31)) };
  return [
    ...WEEKLY_TEMPLATES.map((template) => ({ ...template, ...week })),
    ...MONTHLY_TEMPLATES.map((template) => ({ ...template, ...month })),
  ];
}

export function hasEnded({ endsAt }: ChallengeWindow, now: number): boolean {
  return now >= Date.parse(endsAt);
}

export function canJoin(challenge: Challenge, now: number): boolean {
  return challenge.entry === null && !hasEnded(challenge, now);
}

/** The app offers Leave only while the result is still open. */
export function canLeave(challenge: Challenge, now: number): boolean {
  return challenge.entry?.completedAt === null && !hasEnded(challenge, now);
}

function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}
