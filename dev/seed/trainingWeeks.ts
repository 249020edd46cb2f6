import type { WorkoutProfile } from '@exerta/domain/schemas/profile';

import { getNoise, type EffortSegment } from './generateSamples';
import { buildRecordedContent, type WorkoutContent } from './workouts';

export interface ScheduledWorkout {
  /** 0 is Monday. */
  weekdayIndex: number;
  localTime: string;
  content: WorkoutContent;
}

/** Relative volume per week, oldest first: blocks with recovery weeks, and one week that is too big. */
const RUNNER_VOLUMES = [
  0.8, 0.85, 0.9, 0.7, 0.9, 0.95, 1, 0.9, 1, 0.55, 0.95, 1, 1, 1.6, 0.95, 1.1, 1,
];

/** Walks per week, oldest first, with a two-week break. */
const BEGINNER_WALK_COUNTS = [1, 2, 2, 2, 3, 2, 0, 0, 1, 2, 2, 3, 2, 3, 3, 3, 3];

export function buildRunnerWeek(weekIndex: number, profile: WorkoutProfile): ScheduledWorkout[] {
  const volume = RUNNER_VOLUMES[weekIndex] ?? 1;

  function buildRun(
    weekdayIndex: number,
    localTime: string,
    title: string,
    segments: EffortSegment[],
  ): ScheduledWorkout {
    const recording = {
      type: 'run',
      segments,
      seed: weekIndex * 7 + weekdayIndex,
      speedFactor: 0.9 + weekIndex * 0.012,
    } as const;
    return {
      weekdayIndex,
      localTime,
      content: { ...buildRecordedContent(recording, profile), title },
    };
  }

  const intervals = buildRun(
    1,
    '06:42',
    weekIndex % 2 === 0 ? 'Riverside intervals' : 'Park intervals',
    [
      buildSegment(8, 52),
      ...repeatSegments(2, [buildSegment(3.5, 87), buildSegment(4, 55)]),
      { durationSec: 45, effort: 55, isSensorLost: true },
      ...repeatSegments(Math.round(4 * volume) - 2, [buildSegment(3.5, 88), buildSegment(4, 56)]),
      buildSegment(3.4, 42),
    ],
  );
  const { durationSec } = intervals.content;
  intervals.content.laps = [
    { index: 0, startT: 0, endT: 480 },
    { index: 1, startT: 480, endT: durationSec - 204 },
    { index: 2, startT: durationSec - 204, endT: durationSec },
  ];
  const liftingSets = repeatSegments(12, [buildSegment(1, 64), buildSegment(2.2, 32)]);

  return [
    buildRun(0, '07:05', 'Easy start', [buildSegment(38 * volume, 56)]),
    intervals,
    {
      weekdayIndex: 2,
      localTime: '07:30',
      content: {
        ...buildRecordedContent(
          { type: 'strength', segments: liftingSets, seed: weekIndex },
          profile,
        ),
        title: 'Legs and core',
      },
    },
    buildRun(3, '06:50', 'Canal loop', [buildSegment(10, 50), buildSegment(33 * volume, 60)]),
    buildRun(6, '09:10', 'Long run', [
      buildSegment(55 * volume, 55),
      buildSegment(22 * volume, 66),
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
