import { randomUUID } from 'node:crypto';

import { SECOND_MS } from '@exerta/domain/clock';
import { getFinishStatus } from '@exerta/domain/recording/finish';
import type { WorkoutUpload } from '@exerta/domain/schemas/workoutUpload';
import { FakeClock } from '@exerta/domain/test/FakeClock';
import { WorkoutRecorder } from '@exerta/mobile/recording/WorkoutRecorder';
import { FAKE_MONITOR_DEVICE } from '@exerta/mobile/test/FakeHeartRateMonitor';
import { createFakeRecordingServices } from '@exerta/mobile/test/fakeRecordingServices';

import { InMemoryStorage } from './InMemoryStorage';
import type { Trace, TraceEvent } from './trace';

const UNMEASURED_EFFORT_ESTIMATE = 50;

/** Feeds trace events to the app's recorder through fake sensors and a fake clock. */
export class TracePlayer {
  readonly storage = new InMemoryStorage();
  private readonly clock = new FakeClock();
  private readonly startTimeMs = this.clock.now();
  private readonly sensors = createFakeRecordingServices(this.clock);
  private readonly recorder = new WorkoutRecorder(
    { clock: this.clock, recording: this.sensors },
    this.storage,
  );

  startWorkout({ type, indoor, profile }: Omit<Trace, 'events'>): Promise<void> {
    this.recorder.setMonitor(FAKE_MONITOR_DEVICE.id);
    return this.recorder.startWorkout({
      workoutId: randomUUID(),
      startTimeMs: this.startTimeMs,
      timeZone: 'UTC',
      type,
      indoor,
      profile,
      usesLocation: !indoor,
      planSteps: [],
      targetZone: null,
      runningStrideM: 1.05,
      walkingStrideM: 0.75,
    });
  }

  /** The clock only moves forward, so an event that is older than an earlier one arrives late. */
  playEvent(event: TraceEvent): void {
    const timeMs = this.startTimeMs + Math.round(event.elapsedSec * SECOND_MS);
    this.clock.advanceTime(Math.max(0, timeMs - this.clock.now()));
    switch (event.kind) {
      case 'heartRate':
        return this.sensors.heartRateMonitor.emitHeartRate(event.bpm, timeMs);
      case 'location': {
        const { kind, elapsedSec, ...fix } = event;
        return this.sensors.location.emitFix({ ...fix, timeMs });
      }
      case 'barometer':
        return this.sensors.barometer.emitAltitude(event.altitudeM, timeMs);
      case 'steps':
        return this.sensors.pedometer.emitStepCount(event.stepCount, timeMs);
      case 'finish':
        return this.recorder.applyAction('pause');
      default:
        return this.recorder.applyAction(event.kind);
    }
  }

  /** Returns null for a workout that is too short to save. */
  async finishWorkout(): Promise<WorkoutUpload | null> {
    const { workout } = this.recorder.store.getState();
    const status = workout && getFinishStatus(workout.figures);
    if (status === 'tooShort') {
      await this.recorder.discardWorkout();
      return null;
    }
    const estimatedEffort = status === 'unmeasured' ? UNMEASURED_EFFORT_ESTIMATE : null;
    return this.recorder.finishWorkout(estimatedEffort, async (upload) => upload);
  }
}
