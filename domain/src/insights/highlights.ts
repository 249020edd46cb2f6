import { ACTIVITIES } from '../activity';
import { formatDuration, formatNumber } from '../format';
import { getWeekdayName } from '../localDate';
import { findMaxBy } from '../math';
import type { TitledWorkout } from '../schemas/insight';
import type { PersonalRecord } from '../schemas/insightReport';
import type { Units } from '../units';
import { formatReportDistance, formatWeekPoints } from './formatFigures';

export interface Highlight {
  kind: 'record' | 'hardest' | 'longest';
  title: string;
  subtitle: string;
  workoutId: string | null;
}

export function listHighlights(
  records: PersonalRecord[],
  workouts: TitledWorkout[],
  units: Units,
): Highlight[] {
  return [
    ...records.map((record) => buildRecordHighlight(record, units)),
    ...listWorkoutHighlights(workouts),
  ];
}

export function getRecordTitle(record: PersonalRecord): string {
  return record.kind === 'week'
    ? 'Your biggest week yet'
    : `Your longest ${ACTIVITIES[record.type].noun} yet`;
}

function buildRecordHighlight(record: PersonalRecord, units: Units): Highlight {
  const title = getRecordTitle(record);
  if (record.kind === 'week') {
    const subtitle = `${formatWeekPoints(record.points)} · previous best ${formatNumber(record.priorBestPoints)}`;
    return { kind: 'record', title, subtitle, workoutId: null };
  }
  const distance = formatReportDistance(record.distanceM, units);
  const subtitle = `${distance} · previous best ${formatReportDistance(record.priorBestDistanceM, units)}`;
  return { kind: 'record', title, subtitle, workoutId: record.workoutId };
}

function listWorkoutHighlights(workouts: TitledWorkout[]): Highlight[] {
  const hardest = findMaxBy(workouts, (workout) => workout.avgEffort);
  const longest = findMaxBy(workouts, (workout) => workout.durationSec);
  if (!hardest || !longest) return [];

  const effort = `effort ${hardest.avgEffort}`;
  const duration = formatDuration(longest.durationSec);
  if (longest.avgEffort === hardest.avgEffort) {
    const title = workouts.length === 1 ? 'Your workout' : 'Hardest and longest';
    return [buildWorkoutHighlight('hardest', title, longest, `${duration} at ${effort}`)];
  }
  return [
    buildWorkoutHighlight('hardest', 'Hardest workout', hardest, effort),
    buildWorkoutHighlight('longest', 'Longest workout', longest, duration),
  ];
}

function buildWorkoutHighlight(
  kind: Highlight['kind'],
  title: string,
  workout: TitledWorkout,
  figure: string,
): Highlight {
  const subtitle = `${workout.title} · ${getWeekdayName(workout.localDate)} · ${figure}`;
  return { kind, title, subtitle, workoutId: workout.id };
}
