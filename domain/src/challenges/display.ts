import { DAY_MS, HOUR_MS, MINUTE_MS } from '../clock';
import { formatCount, formatNumber } from '../format';
import { hasEnded } from './schedule';
import type { Challenge, ChallengeGoal, ChallengeWindow } from '../schemas/challenge';

/** Rounds down, so that an incomplete entry never shows the target. */
export function getWholeMinutes(progressSec: number): number {
  return Math.floor(progressSec / 60);
}

/** Returns 1 at the target, and more beyond it. */
export function calculateProgressFraction(goal: ChallengeGoal, progressSec: number): number {
  return progressSec / (goal.targetMinutes * 60);
}

/** Formats as "42 of 60 min". */
export function formatProgress(goal: ChallengeGoal, progressSec: number): string {
  return `${formatNumber(getWholeMinutes(progressSec))} of ${formatNumber(goal.targetMinutes)} min`;
}

/** Formats as "18 min to go". */
export function formatRemainingMinutes(goal: ChallengeGoal, progressSec: number): string {
  return `${formatNumber(goal.targetMinutes - getWholeMinutes(progressSec))} min to go`;
}

/** Formats as "60 min at effort 70+" or, with an entry, "42 of 60 min at effort 70+". */
export function formatGoal(challenge: Challenge): string {
  const minutes = challenge.entry
    ? formatProgress(challenge, challenge.entry.progressSec)
    : `${formatNumber(challenge.targetMinutes)} min`;
  return `${minutes} ${formatMinEffort(challenge.minEffort)}`;
}

export function formatMinEffort(minEffort: number): string {
  return minEffort === 0 ? 'at any effort' : `at effort ${minEffort}+`;
}

/** Formats as "Starts in 3 days", "4 days left", "5 hours left" or "Ended". */
export function formatTimeLeft(window: ChallengeWindow, now: number): string {
  if (hasEnded(window, now)) return 'Ended';
  const startTime = Date.parse(window.startsAt);
  return now < startTime
    ? `Starts in ${formatTimeSpan(startTime - now)}`
    : `${formatTimeSpan(Date.parse(window.endsAt) - now)} left`;
}

// Days round up because a window ends at midnight and the rest of today counts as a day.
function formatTimeSpan(durationMs: number): string {
  if (durationMs > DAY_MS) return formatCount(Math.ceil(durationMs / DAY_MS), 'day');
  if (durationMs >= HOUR_MS) return formatCount(Math.floor(durationMs / HOUR_MS), 'hour');
  return formatCount(Math.ceil(durationMs / MINUTE_MS), 'minute');
}
