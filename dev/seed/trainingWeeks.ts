import type { ActivityType } from '@exerta/domain/activity';
import type { WorkoutProfile } from '@exerta/domain/schemas/profile';

import { getNoise, type EffortSegment } from './generateSamples';
import { buildRecordedContent, type WorkoutContent } from './workouts';

export interface ScheduledWorkout {
  /** 0 is Monday. */
  weekdayIndex: number;
  localTime: string;
  content: WorkoutContent;
}

interface RunnerWeek {
  /** Scales the weekday runs. */
  volume: number;
  longRunMinutes: number;
  /** Scales the speed at the same effort. */
  fitness: number;
  hasHiit?: boolean;
}

/** Oldest first, ending with the current week. A comment names the tip that the week earns. */
const RUNNER_WEEKS: RunnerWeek[] = [
  { volume: 0.85, longRunMinutes: 66, fitness: 0.92 },
  { volume: 0.9, longRunMinutes: 72, fitness: 0.925 },
  { volume: 0.85, longRunMinutes: 68, fitness: 0.92 },
  { volume: 0.7, longRunMinutes: 55, fitness: 0.935 },
  { volume: 0.9, longRunMinutes: 70, fitness: 0.94 },
  { volume: 0.95, longRunMinutes: 66, fitness: 0.935, hasHiit: true }, // consecutive_hard_days
  { volume: 1, longRunMinutes: 76, fitness: 0.95 },
  { volume: 0.9, longRunMinutes: 68, fitness: 0.96 },
  { volume: 1.05, longRunMinutes: 82, fitness: 0.95 },
  { volume: 0.55, longRunMinutes: 45, fitness: 0.935 }, // low_load_ratio
  { volume: 1.9, longRunMinutes: 80, fitness: 0.925 }, // load_spike
  { volume: 0.95, longRunMinutes: 72, fitness: 0.945 },
  { volume: 1.15, longRunMinutes: 76, fitness: 0.975 },
  { volume: 1.15, longRunMinutes: 100, fitness: 0.995 }, // long_run_spike
  { volume: 1.1, longRunMinutes: 78, fitness: 0.985 },
  { volume: 1, longRunMinutes: 84, fitness: 1.01 }, // pace_improved
  { volume: 1.1, longRunMinutes: 88, fitness: 1 },
];

/** Weather and sleep move the speed of a single run by up to this fraction. */
const DAILY_SPEED_VARIATION = 0.04;

/** Every fourth week has a ride without the monitor. */
const SATURDAY_RIDE: ScheduledWorkout = {
  weekdayIndex: 5,
  localTime: '11:00',
  content: {
    type: 'cycle',
    source: 'manual',
    indoor: false,
    title: 'Ride to the lake',
    durationSec: 2400,
    distanceM: 13_500,
    estimatedEffort: 45,
  },
};

/** Walks per week, oldest first, with a two-week break. */
const BEGINNER_WALK_COUNTS = [1, 2, 2, 2, 3, 2, 0, 0, 1, 2, 2, 3, 2, 3, 3, 3, 3];

export function buildRunnerWeek(weekIndex: number, profile: WorkoutProfile): ScheduledWorkout[] {
  const week = RUNNER_WEEKS[weekIndex];
  if (!week)
    throw new Error(`weekIndex must be below ${RUNNER_WEEKS.length}, received ${weekIndex}`);
  const { volume, longRunMinutes, fitness, hasHiit } = week;

  function buildRecordedWorkout(
    type: ActivityType,
    weekdayIndex: number,
    localTime: string,
    title: string,
    segments: EffortSegment[],
  ): ScheduledWorkout {
    const seed = weekIndex * 7 + weekdayIndex;
    const speedFactor = fitness + DAILY_SPEED_VARIATION * getNoise(seed ** 2, 1);
    const content = buildRecordedContent({ type, segments, seed, speedFactor }, profile);
    return { weekdayIndex, localTime, content: { ...content, title } };
  }

  const intervalsTitle = weekIndex % 2 === 0 ? 'Riverside intervals' : 'Park intervals';
  const repetition = [buildSegment(4, 88 + weekIndex / 5), buildSegment(3.5, 55)];
  const intervals = buildRecordedWorkout('run', 1, '06:42', intervalsTitle, [
    buildSegment(8, 52),
    ...repeatSegments(2, repetition),
    { durationSec: 45, effort: 55, isSensorLost: true },
    ...repeatSegments(Math.round(4 * volume) - 2, repetition),
    buildSegment(3.4, 42),
  ]);
  const { durationSec } = intervals.content;
  intervals.content.laps = [
    { index: 0, startT: 0, endT: 480 },
    { index: 1, startT: 480, endT: durationSec - 204 },
    { index: 2, startT: durationSec - 204, endT: durationSec },
  ];
  const liftingSets = repeatSegments(12, [buildSegment(1, 64), buildSegment(2.2, 32)]);
  const circuits = repeatSegments(5, [buildSegment(6, 80), buildSegment(1.5, 72)]);

  return [
    buildRecordedWorkout('run', 0, '07:05', 'Easy start', [buildSegment(38 * volume, 56)]),
    intervals,
    hasHiit
      ? buildRecordedWorkout('hiit', 2, '07:30', 'Circuit class', circuits)
      : buildRecordedWorkout('strength', 2, '07:30', 'Legs and core', liftingSets),
    buildRecordedWorkout('run', 3, '06:50', 'Canal loop', [
      buildSegment(10, 50),
      buildSegment(33 * volume, 60),
    ]),
    ...(weekIndex % 4 === 3 ? [SATURDAY_RIDE] : []),
    buildRecordedWorkout('run', 6, '09:10', 'Long run', [
      buildSegment(0.7 * longRunMinutes, 55),
      buildSegment(0.3 * longRunMinutes, 66),
    ]),
  ];
}

export function buildBeginnerWeek(weekIndex: number): ScheduledWorkout[] {
  return [1, 5, 3].slice(0, BEGINNER_WALK_COUNTS[weekIndex]).map((weekdayIndex) => {
    const variation = getNoise(weekIndex, weekdayIndex);
    const durationSec = 300 * Math.round(5 + weekIndex / 6 + variation);
    return {
      weekdayIndex,
      localTime: '18:15',
      content: {
        type: 'walk',
        source: 'manual',
        indoor: false,
        durationSec,
        distanceM: durationSec * 1.3,
        estimatedEffort: 5 * Math.round(9 + 2 * variation),
      },
    };
  });
}

export function buildSegment(minutes: number, effort: number): EffortSegment {
  return { durationSec: Math.round(minutes * 60), effort };
}

export function repeatSegments(count: number, segments: EffortSegment[]): EffortSegment[] {
  return Array.from({ length: count }, () => segments).flat();
}
