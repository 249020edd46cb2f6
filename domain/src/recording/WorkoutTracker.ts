import { ActiveTime } from './ActiveTime';
import { EffortTracker, type EffortFigures } from './EffortTracker';
import type { Recording, RecordingEvent } from './events';
import { LapTracker, type LapFigures } from './LapTracker';
import { MovementTracker, type MovementFigures } from './MovementTracker';
import { getTargetStatus, type TargetStatus } from './target';
import type { Timeline } from '../schemas/timeline';
import { getZone, type Zone } from '../zones';

/** A zone or a target status is held once this many consecutive samples share it. */
const HOLD_SAMPLE_COUNT = 10;

/** A tap on Lap or Next this soon after the previous one is ignored. */
const DOUBLE_TAP_MS = 700;

export interface LiveFigures extends EffortFigures, MovementFigures, LapFigures {
  durationSec: number;
  isPaused: boolean;
  /** The workout has lasted `MAX_WORKOUT_SEC`, so it is paused and cannot resume. */
  isAtLimit: boolean;
  targetStatus: TargetStatus | null;
  heldZone: Zone | null;
  heldTargetStatus: TargetStatus | null;
}

/** Derives a workout from its events, at a constant cost per event and per second. */
export class WorkoutTracker {
  private readonly time = new ActiveTime();
  private readonly effort: EffortTracker;
  private readonly movement: MovementTracker;
  private readonly laps: LapTracker;
  private lastLapActionElapsedMs = -Infinity;

  /** Applies `events` in order of time, so their order of arrival does not affect the result. */
  constructor({ setup, events }: Recording) {
    this.effort = new EffortTracker(setup.profile);
    this.movement = new MovementTracker(setup, this.time);
    this.laps = new LapTracker(setup);
    const sortedEvents = [...events].sort((first, second) => first.elapsedMs - second.elapsedMs);
    sortedEvents.forEach((event) => this.applyEvent(event));
  }

  get elapsedMs(): number {
    return this.time.elapsedMs;
  }

  get durationSec(): number {
    return this.time.durationSec;
  }

  get isPaused(): boolean {
    return this.time.isPaused;
  }

  isActiveAt(elapsedMs: number): boolean {
    return this.time.findInterval(elapsedMs) !== undefined;
  }

  advanceTime(elapsedMs: number): void {
    this.time.advanceTime(elapsedMs);
    for (let t = this.effort.samples.length; t < this.durationSec; t += 1) {
      this.effort.appendSample(this.time.getSampleEndMs(t));
      this.laps.advanceTime(t + 1);
    }
  }

  applyEvent(event: RecordingEvent): void {
    this.advanceTime(event.elapsedMs);
    switch (event.kind) {
      case 'heartRate':
        return this.effort.addHeartRate(event.hr, event.elapsedMs);
      case 'location':
        return this.movement.addFix(event, event.elapsedMs);
      case 'barometer':
        return this.movement.addAltitude('barometer', event.altitudeM, event.elapsedMs);
      case 'steps':
        return this.movement.addSteps(event.addedStepCount);
      case 'pause':
        return this.time.startPause();
      case 'resume':
        if (this.isPaused) this.effort.startSegment(event.elapsedMs);
        return this.time.endPause();
      case 'lap':
      case 'nextStep':
        return this.applyLapAction(event.kind);
      case 'checkpoint':
        return;
    }
  }

  getFigures(): LiveFigures {
    const { durationSec, elapsedMs, isPaused, isAtLimit } = this.time;
    const effortFigures = this.effort.getFigures(elapsedMs, isPaused);
    const lapFigures = this.laps.getFigures(durationSec);
    const { effort } = effortFigures;
    const { target } = lapFigures;
    return {
      durationSec,
      isPaused,
      isAtLimit,
      targetStatus: target && effort !== null ? getTargetStatus(effort, target) : null,
      heldZone: this.getHeldCategory(getZone),
      heldTargetStatus: target && this.getHeldCategory((value) => getTargetStatus(value, target)),
      ...effortFigures,
      ...lapFigures,
      ...this.movement.getFigures(),
    };
  }

  buildTimeline(): Timeline {
    const movementSamples = this.movement.buildSamples();
    return {
      samples: this.effort.samples.map((sample, t) => ({ t, ...sample, ...movementSamples[t] })),
      laps: this.laps.buildLaps(this.durationSec),
      pauses: this.time.getPauses(),
      targets: this.laps.buildTargets(this.durationSec),
    };
  }

  private applyLapAction(action: 'lap' | 'nextStep'): void {
    if (this.elapsedMs - this.lastLapActionElapsedMs < DOUBLE_TAP_MS) return;
    this.lastLapActionElapsedMs = this.elapsedMs;
    if (action === 'lap') this.laps.startLap(this.durationSec);
    else this.laps.startNextStep(this.durationSec);
  }

  private getHeldCategory<Category>(classifyEffort: (effort: number) => Category): Category | null {
    const categories = this.effort.samples
      .slice(-HOLD_SAMPLE_COUNT)
      .map(({ effort }) => (effort === null ? null : classifyEffort(effort)));
    const [firstCategory = null] = categories;
    const matchCount = categories.filter((category) => category === firstCategory).length;
    return matchCount === HOLD_SAMPLE_COUNT ? firstCategory : null;
  }
}
