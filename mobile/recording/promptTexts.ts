import { formatCount, formatSpeed, MIN_PACE_SPEED_MPS } from '@exerta/domain/format';
import { roundTo } from '@exerta/domain/math';
import type { TargetStatus } from '@exerta/domain/recording/target';
import type { PlanStep } from '@exerta/domain/schemas/plan';
import { DISTANCE_UNITS, type Units } from '@exerta/domain/units';
import { ZONES, type Zone } from '@exerta/domain/zones';

import type { LiveWorkout } from './liveWorkout';

// Speech engines misread "5:30" and "km", so every time and unit is spelled out.

export const SENSOR_LOST_TEXT = 'Sensor lost.';
export const SENSOR_BACK_TEXT = 'Sensor is back.';
export const PLAN_COMPLETE_TEXT = 'Plan complete. Finish when you’re ready.';
export const TIME_LIMIT_TEXT = 'Recording paused after 24 hours. Finish your workout to save it.';

export const TARGET_TEXTS: Record<TargetStatus, string> = {
  below: 'Below target. Pick it up.',
  on: 'On target.',
  above: 'Above target. Ease off.',
};

export function describeZone(zone: Zone): string {
  return `Zone ${zone}, ${ZONES[zone].name.toLowerCase()}.`;
}

export function describeStep({ name, reps, durationSec, targetLow, targetHigh }: PlanStep): string {
  return joinSentences([
    name,
    reps !== null && formatCount(reps, 'rep'),
    durationSec !== null && describeDuration(durationSec),
    `Target ${targetLow} to ${targetHigh}`,
  ]);
}

export function describeProgress({ setup, figures }: LiveWorkout, units: Units): string {
  const { durationSec, distanceM, avgSpeedMps, effort } = figures;
  const isMoving = avgSpeedMps !== null && avgSpeedMps >= MIN_PACE_SPEED_MPS;
  const describeAverage = setup.type === 'cycle' ? describeAverageSpeed : describeAveragePace;
  return joinSentences([
    describeDuration(durationSec),
    distanceM !== null && describeDistance(distanceM, units),
    isMoving && describeAverage(avgSpeedMps, units),
    effort !== null && `Effort ${effort}`,
  ]);
}

function describeDuration(durationSec: number): string {
  const parts = [
    { count: Math.floor(durationSec / 3600), unit: 'hour' },
    { count: Math.floor(durationSec / 60) % 60, unit: 'minute' },
    { count: durationSec % 60, unit: 'second' },
  ];
  return parts.flatMap(({ count, unit }) => (count > 0 ? formatCount(count, unit) : [])).join(' ');
}

function describeDistance(distanceM: number, units: Units): string {
  const { meters, name } = DISTANCE_UNITS[units];
  const amount = roundTo(distanceM / meters, 2);
  return `${amount} ${amount === 1 ? name : `${name}s`}`;
}

function describeAveragePace(speedMps: number, units: Units): string {
  const { meters, name } = DISTANCE_UNITS[units];
  return `Average pace ${describeDuration(Math.round(meters / speedMps))} per ${name}`;
}

function describeAverageSpeed(speedMps: number, units: Units): string {
  const { value } = formatSpeed(speedMps, units);
  return `Average speed ${value} ${DISTANCE_UNITS[units].name}s per hour`;
}

function joinSentences(sentences: (string | false)[]): string {
  return `${sentences.filter(Boolean).join('. ')}.`;
}
