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

/**
 * Relative volume of the weekday runs, oldest first: blocks with recovery weeks, and one week that
 * is too big.
 */
const RUNNER_VOLUMES = [
  0.8, 0.85, 0.9, 0.7, 0.9, 0.95, 1, 0.9, 1, 0.55, 1.9, 0.95, 1.05, 1.1, 0.95, 1.05, 1,
];

/** The last full week's long run is a record, and too big a step. */
const LONG_RUN_MINUTES = [60, 64, 68, 55, 68, 72, 76, 68, 78, 45, 80, 72, 78, 84, 70, 105, 80];

/** In this week HIIT replaces lifting on the day after the intervals, which earns a caution tip. */
const HIIT_WEEK_INDEX = 14;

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
  const volume = RUNNER_VOLUMES[weekIndex] ?? 1;
  const longRunMinutes = LONG_RUN_MINUTES[weekIndex] ?? 80;

  function buildRecordedWorkout(
    type: ActivityType,
    weekdayIndex: number,
    localTime: string,
    title: string,
    segments: EffortSegment[],
  ): ScheduledWorkout {
    const seed = weekIndex * 7 + weekdayIndex;
    const speedFactor = 0.84 + weekIndex * 0.018 + 0.02 * getNoise(seed, 1);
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
    weekIndex === HIIT_WEEK_INDEX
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
