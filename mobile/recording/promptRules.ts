import type { TargetStatus } from '@exerta/domain/recording/target';
import type { LiveFigures } from '@exerta/domain/recording/WorkoutTracker';
import { DISTANCE_UNITS, type Units } from '@exerta/domain/units';
import { getZone, type Zone } from '@exerta/domain/zones';

import type { Settings } from '@/store/settings';

import type { LiveWorkout } from './liveWorkout';
import {
  describeProgress,
  describeStep,
  describeZone,
  PLAN_COMPLETE_TEXT,
  SENSOR_BACK_TEXT,
  SENSOR_LOST_TEXT,
  TARGET_TEXTS,
  TIME_LIMIT_TEXT,
} from './promptTexts';

/** Heart rate follows a change of pace slowly, so a new target is not enforced at once. */
const TARGET_GRACE_PERIOD_SEC = 60;

export interface PromptSettings extends Pick<
  Settings,
  'isAudioEnabled' | 'promptInterval' | 'hasZonePrompts'
> {
  units: Units;
}

/** What the user has been told. A prompt is due for each difference between two of these. */
export interface PromptState {
  durationSec: number;
  distanceM: number;
  zone: Zone | null;
  /** Null until the first step is announced. */
  stepIndex: number | null;
  /** Null until the current target is reached or its grace period ends. */
  targetStatus: TargetStatus | null;
  isSensorLost: boolean;
  isAtLimit: boolean;
}

/** `figures` are those of a new workout, or of a recovered one whose progress is not news. */
export function createPromptState({ durationSec, distanceM, isAtLimit }: LiveFigures): PromptState {
  return {
    durationSec,
    distanceM: distanceM ?? 0,
    zone: null,
    stepIndex: null,
    targetStatus: null,
    isSensorLost: false,
    isAtLimit,
  };
}

export function getNextPromptState(previous: PromptState, figures: LiveFigures): PromptState {
  const { durationSec, stepIndex, effort, monitorStatus, isAtLimit } = figures;
  if (figures.isPaused) return { ...previous, isAtLimit };
  return {
    durationSec,
    distanceM: Math.max(previous.distanceM, figures.distanceM ?? 0),
    zone: figures.heldZone ?? previous.zone ?? (effort === null ? null : getZone(effort)),
    stepIndex,
    targetStatus: getNextTargetStatus(previous, figures),
    isSensorLost: monitorStatus === 'searching' ? previous.isSensorLost : monitorStatus === 'lost',
    isAtLimit,
  };
}

/** Returns the texts that take the user from `previous` to `next`, most important first. */
export function selectPrompts(
  previous: PromptState,
  next: PromptState,
  workout: LiveWorkout,
  settings: PromptSettings,
): string[] {
  const { setup, figures } = workout;
  const texts: string[] = [];
  if (next.isSensorLost !== previous.isSensorLost) {
    texts.push(next.isSensorLost ? SENSOR_LOST_TEXT : SENSOR_BACK_TEXT);
  }
  if (next.isAtLimit && !previous.isAtLimit) texts.push(TIME_LIMIT_TEXT);
  if (next.stepIndex !== previous.stepIndex && setup.planSteps.length > 0) {
    texts.push(figures.step ? describeStep(figures.step) : PLAN_COMPLETE_TEXT);
  }
  if (next.targetStatus && next.targetStatus !== (previous.targetStatus ?? 'on')) {
    texts.push(TARGET_TEXTS[next.targetStatus]);
  }
  if (settings.hasZonePrompts && previous.zone && next.zone && next.zone !== previous.zone) {
    texts.push(describeZone(next.zone));
  }
  if (countIntervals(next, settings) > countIntervals(previous, settings)) {
    texts.push(describeProgress(workout, settings.units));
  }
  return texts;
}

function getNextTargetStatus(previous: PromptState, figures: LiveFigures): TargetStatus | null {
  const { heldTargetStatus, stepIndex, stepDurationSec } = figures;
  if (stepIndex !== previous.stepIndex) return null;
  if (previous.targetStatus === null && stepDurationSec < TARGET_GRACE_PERIOD_SEC) {
    return figures.targetStatus === 'on' ? 'on' : null;
  }
  return heldTargetStatus ?? previous.targetStatus;
}

function countIntervals(state: PromptState, { promptInterval, units }: PromptSettings): number {
  if (!promptInterval) return 0;
  const progress =
    promptInterval.basis === 'time'
      ? state.durationSec / 60
      : state.distanceM / DISTANCE_UNITS[units].meters;
  return Math.floor(progress / promptInterval.amount);
}
