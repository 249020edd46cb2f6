import type { Clock } from '../clock';
import {
  isValidReading,
  type Recording,
  type RecordingEvent,
  type SensorReading,
  type UserAction,
} from './events';
import type { RecordingSetup } from './setup';
import { WorkoutTracker } from './WorkoutTracker';

/** A recording in progress: timestamps each event, logs it and applies it to the live `tracker`. */
export class EventLog implements Recording {
  readonly setup: RecordingSetup;
  readonly events: RecordingEvent[];
  readonly tracker: WorkoutTracker;
  /** The time on `clock` at which `elapsedMs` is 0. */
  private originMs: number;

  constructor(
    recording: Recording,
    private readonly clock: Clock,
  ) {
    this.setup = recording.setup;
    this.events = [...recording.events];
    this.tracker = new WorkoutTracker(recording);
    this.originMs = recording.setup.startTimeMs;
  }

  /** The time on `clock` that `tracker` has reached. */
  get lastTimeMs(): number {
    return this.originMs + this.tracker.elapsedMs;
  }

  /** A clock that was set back moves the origin with it, so elapsed time never decreases. */
  advanceToNow(): void {
    const deltaMs = this.clock.now() - this.lastTimeMs;
    if (deltaMs < 0) this.originMs += deltaMs;
    if (deltaMs > 0) this.tracker.advanceTime(this.tracker.elapsedMs + deltaMs);
  }

  /** `timeMs` is when the sensor measured `reading`. A time in the future counts as now. */
  addReading(reading: SensorReading, timeMs: number): void {
    this.advanceToNow();
    const elapsedMs = Math.min(timeMs - this.originMs, this.tracker.elapsedMs);
    if (Number.isNaN(elapsedMs) || elapsedMs < 0 || !isValidReading(reading)) return;

    const event = { ...reading, elapsedMs };
    this.tracker.applyEvent(event);
    // Both sensors report without end, so a forgotten pause would fill the phone's storage.
    const isPosition = reading.kind === 'location' || reading.kind === 'barometer';
    if (!isPosition || this.tracker.isActiveAt(elapsedMs)) this.events.push(event);
  }

  /** Logs `kind` at the time that `tracker` has reached. */
  addEvent(kind: UserAction | 'checkpoint'): void {
    const event = { kind, elapsedMs: this.tracker.elapsedMs };
    this.tracker.applyEvent(event);
    this.events.push(event);
  }
}
