import { buildManualUpload, buildSensorUpload, TEST_USER_ID } from './builders';
import { buildReports } from '../src/insights/report';
import { renderFollowUp, renderStoredTip } from '../src/insights/tips/tips';
import { addWeeks } from '../src/insights/weeks';
import { calculateWorkoutMetrics } from '../src/insights/workoutMetrics';
import { addDays } from '../src/localDate';
import { insightDetailSchema } from '../src/schemas/insight';
import { deriveWorkout } from '../src/workout/deriveWorkout';

/** The week before that of `TEST_START_TIME`. */
const LAST_WEEK_START = '2026-12-28';

/**
 * The default is an estimated 30-minute run on Monday at effort 50, which earns 15 points.
 * `isMeasured` or `segments` makes it a sensor workout.
 */
function buildAnalyzedWorkout(weekStart: string, options) {
  const { dayIndex = 0, minutes = 30, effort = 50, isMeasured, segments, ...fields } = options;
  const durationSec = minutes * 60;
  const upload =
    isMeasured || segments
      ? buildSensorUpload(segments ?? [{ durationSec, effort }], fields)
      : buildManualUpload({ durationSec, estimatedEffort: effort, ...fields });
  const { workout, timeline } = deriveWorkout(upload, {
    userId: TEST_USER_ID,
    localDate: addDays(weekStart, dayIndex),
    localHour: 8,
  });
  return { ...workout, ...calculateWorkoutMetrics(workout, timeline.samples) };
}

/** Returns the reports, as the API does, of consecutive `weeks`: lists of workouts, oldest first. */
export function buildInsights(weeks, units = 'metric') {
  const weekStarts = weeks.map((_, index) => addWeeks(LAST_WEEK_START, index + 1 - weeks.length));
  const workouts = weeks.flatMap((week, index) =>
    week.map((options) => buildAnalyzedWorkout(weekStarts[index], options)),
  );
  return buildReports(weekStarts, workouts, []).map(({ summary, details }, index) => {
    const tip = renderStoredTip(summary, units);
    return insightDetailSchema.parse({
      ...summary,
      ...details,
      id: crypto.randomUUID(),
      userId: TEST_USER_ID,
      isRead: false,
      isStale: false,
      tipTitle: tip.title,
      tip: tip.text,
      followUp: details.followUp && renderFollowUp(details.followUp),
      weekWorkouts: details.weekWorkouts.map((workout) => ({ ...workout, title: 'Park loop' })),
      achievements: { badges: [], challenges: [] },
      previousWeekStart: weekStarts[index - 1] ?? null,
      nextWeekStart: weekStarts[index + 1] ?? null,
    });
  });
}

export function buildLastInsight(weeks, units = 'metric') {
  return buildInsights(weeks, units).at(-1);
}

/** Returns the indexes of the `weeks` whose report has `tipCode`. */
export function listTipWeekIndexes(weeks, tipCode: string) {
  return buildInsights(weeks).flatMap((insight, index) =>
    insight.tipCode === tipCode ? [index] : [],
  );
}

export function repeatWeek(weekCount: number, week) {
  return Array.from({ length: weekCount }, () => week);
}

/** Returns a week with one measured, flat 30-minute run at `paceSecPerKm`. */
export function buildRunWeek(paceSecPerKm: number, options = {}) {
  return [{ isMeasured: true, effort: 60, distanceM: 1_800_000 / paceSecPerKm, ...options }];
}
