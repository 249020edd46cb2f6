import type { RecordingSetup } from './setup';
import type { Target } from './target';
import type { PlanStep } from '../schemas/plan';
import { MAX_LAP_COUNT, type Lap, type TargetInterval } from '../schemas/timeline';
import { ZONES } from '../zones';

export interface LapFigures {
  /** Starts at 1. */
  lapNumber: number;
  lapDurationSec: number;
  /** Null during the first lap. */
  lastLapSec: number | null;
  /** Null without a plan, and after its last step. */
  step: PlanStep | null;
  /** The index in `planSteps`, which is their length once the plan is complete. */
  stepIndex: number;
  stepDurationSec: number;
  target: Target | null;
}

/** Tracks laps and plan steps by active second `t`. Each step starts a lap. */
export class LapTracker {
  private readonly lapStartTimes = [0];
  private readonly stepStartTimes = [0];

  constructor(private readonly setup: Pick<RecordingSetup, 'planSteps' | 'targetZone'>) {}

  private get stepIndex(): number {
    return this.stepStartTimes.length - 1;
  }

  private get step(): PlanStep | null {
    return this.setup.planSteps[this.stepIndex] ?? null;
  }

  /** Does nothing when the current lap is empty or the last one allowed. */
  startLap(t: number): void {
    const isLastLap = this.lapStartTimes.length === MAX_LAP_COUNT;
    if (!isLastLap && getTimeSinceLast(this.lapStartTimes, t) > 0) this.lapStartTimes.push(t);
  }

  startNextStep(t: number): void {
    if (!this.step) return;
    this.stepStartTimes.push(t);
    this.startLap(t);
  }

  /** Must be called for every `t`, so that a timed step ends on its exact second. */
  advanceTime(t: number): void {
    if (getTimeSinceLast(this.stepStartTimes, t) === this.step?.durationSec) this.startNextStep(t);
  }

  getFigures(t: number): LapFigures {
    const lapDurationSec = getTimeSinceLast(this.lapStartTimes, t);
    const lastLapStartT = this.lapStartTimes.at(-2);
    return {
      lapNumber: this.lapStartTimes.length,
      lapDurationSec,
      lastLapSec: lastLapStartT === undefined ? null : t - lapDurationSec - lastLapStartT,
      step: this.step,
      stepIndex: this.stepIndex,
      stepDurationSec: getTimeSinceLast(this.stepStartTimes, t),
      target: this.getTarget(this.stepIndex),
    };
  }

  /** An undivided workout has no laps. */
  buildLaps(durationSec: number): Lap[] {
    const laps = buildIntervals(this.lapStartTimes, durationSec);
    return laps.length > 1 ? laps : [];
  }

  buildTargets(durationSec: number): TargetInterval[] {
    return buildIntervals(this.stepStartTimes, durationSec).flatMap(({ index, startT, endT }) => {
      const target = this.getTarget(index);
      return target ? { startT, endT, ...target } : [];
    });
  }

  private getTarget(stepIndex: number): Target | null {
    const { planSteps, targetZone } = this.setup;
    const step = planSteps[stepIndex];
    if (step) return { targetLow: step.targetLow, targetHigh: step.targetHigh };
    if (targetZone === null || planSteps.length > 0) return null;
    return { targetLow: ZONES[targetZone].minEffort, targetHigh: ZONES[targetZone].maxEffort };
  }
}

function getTimeSinceLast(startTimes: number[], t: number): number {
  return t - (startTimes.at(-1) ?? 0);
}

/** Returns the non-empty intervals between `startTimes`, each with its index in that list. */
function buildIntervals(startTimes: number[], durationSec: number): Lap[] {
  return startTimes
    .map((startT, index) => ({ index, startT, endT: startTimes[index + 1] ?? durationSec }))
    .filter(({ startT, endT }) => startT < endT);
}
