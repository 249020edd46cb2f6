import { SECOND_MS } from '@exerta/domain/clock';
import { EventLog } from '@exerta/domain/recording/EventLog';
import type { Recording, UserAction } from '@exerta/domain/recording/events';
import { buildUpload } from '@exerta/domain/recording/finish';
import type { RecordingSetup } from '@exerta/domain/recording/setup';
import type { WorkoutUpload } from '@exerta/domain/schemas/workoutUpload';
import { createStore } from 'zustand/vanilla';

import { UserFacingError } from '@/api/errors';
import type { Services } from '@/services';

import { CheckpointWriter, readRecording, type CheckpointStorage } from './checkpoints';
import type { LiveWorkout, RecorderFailure } from './liveWorkout';
import { WorkoutSensors } from './WorkoutSensors';

const CHECKPOINT_INTERVAL_MS = 5 * SECOND_MS;

/** Shorter than a second, so that the displayed time skips none. */
const TICK_INTERVAL_MS = 250;

/** Without sensors no time passes in the log, so its last heart rate would never expire. */
const NO_HEART_RATE = { hr: null, effort: null, monitorStatus: 'searching' } as const;

interface OpenWorkout {
  log: EventLog;
  writer: CheckpointWriter;
  status: 'recording' | 'interrupted' | 'saving';
  failures: Set<RecorderFailure>;
  /** Active seconds, or elapsed seconds during a pause, when `store` was last updated. */
  publishedSecond: number;
  checkpointIndex: number;
}

/**
 * Records one account's workouts, whether or not a screen is mounted. Timers can stop in the
 * background, so every figure derives from timestamps and each sensor event also acts as a tick.
 */
export class WorkoutRecorder {
  readonly store = createStore<{ workout: LiveWorkout | null }>(() => ({ workout: null }));

  private workout: OpenWorkout | null = null;
  private sensors: WorkoutSensors | null = null;
  private monitorId: string | null = null;
  private tickTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'recording'>,
    private readonly storage: CheckpointStorage,
  ) {}

  /** Loads the workout that a killed process left. It waits for `recoverWorkout` or a discard. */
  async restoreWorkout(): Promise<void> {
    const recording = await readRecording(this.storage);
    if (recording && !this.workout) this.openWorkout(recording, 'interrupted');
  }

  /** Pauses an interrupted workout at `unrecordedMs` after its last checkpoint. */
  recoverWorkout(unrecordedMs: number): void {
    if (this.workout?.status !== 'interrupted') return;
    const { tracker } = this.workout.log;
    this.workout.status = 'recording';
    tracker.advanceTime(tracker.elapsedMs + unrecordedMs);
    this.logAction(this.workout, 'pause');
  }

  async startWorkout(setup: RecordingSetup): Promise<void> {
    if (this.workout) throw new UserFacingError('Finish your current workout to start a new one.');
    const workout = this.openWorkout({ setup, events: [] }, 'recording');
    await Promise.all([this.startSensors(workout), this.writeCheckpoint(workout)]);
  }

  /** Also applies to a workout in progress. */
  setMonitor(monitorId: string | null): void {
    if (monitorId === this.monitorId) return;
    this.monitorId = monitorId;
    this.sensors?.watchMonitor(monitorId);
    this.publishState();
  }

  applyAction(action: UserAction): void {
    const { workout } = this;
    if (workout?.status !== 'recording') return;
    workout.log.advanceToNow();
    this.logAction(workout, action);
    // A recovered workout has no sensors until it resumes.
    if (!this.sensors && !workout.log.tracker.isPaused) void this.startSensors(workout);
  }

  /** If `saveWorkout` rejects, the workout stays paused and checkpointed for another attempt. */
  async finishWorkout<Result>(
    estimatedEffort: number | null,
    saveWorkout: (upload: WorkoutUpload) => Promise<Result>,
  ): Promise<Result> {
    const { workout } = this;
    if (workout?.status !== 'recording') {
      throw new Error(`status must be recording to finish, received ${workout?.status}`);
    }
    this.applyAction('pause');
    workout.status = 'saving';
    await this.writeCheckpoint(workout);
    try {
      const result = await saveWorkout(buildUpload(workout.log, estimatedEffort));
      // The next launch removes a checkpoint that stays.
      await this.discardWorkout().catch(console.warn);
      return result;
    } catch (error) {
      workout.status = 'recording';
      throw error;
    }
  }

  discardWorkout(): Promise<void> {
    return this.closeWorkout((writer) => writer.removeCheckpoints());
  }

  /** Stops recording, and leaves the workout in storage for `restoreWorkout`. */
  suspendWorkout(): Promise<void> {
    this.applyAction('pause');
    return this.closeWorkout((writer) => writer.writeCheckpoint());
  }

  private openWorkout(recording: Recording, status: OpenWorkout['status']): OpenWorkout {
    const log = new EventLog(recording, this.services.clock);
    const writer = new CheckpointWriter(this.storage, log);
    const failures = new Set<RecorderFailure>();
    this.workout = { log, writer, status, failures, publishedSecond: 0, checkpointIndex: 0 };
    this.publishState();
    return this.workout;
  }

  private async closeWorkout(
    updateStorage: (writer: CheckpointWriter) => Promise<void>,
  ): Promise<void> {
    if (!this.workout) return;
    const { writer } = this.workout;
    this.workout = null;
    try {
      await Promise.all([this.stopSensors(), updateStorage(writer)]);
    } finally {
      this.publishState();
    }
  }

  private startSensors(workout: OpenWorkout): Promise<void> {
    this.tickTimer = setInterval(() => this.handleTick(), TICK_INTERVAL_MS);
    this.sensors = new WorkoutSensors(this.services.recording, workout.log.setup, {
      onReading: (reading, timeMs) => {
        workout.log.addReading(reading, timeMs);
        this.handleTick({ hasNewHeartRate: reading.kind === 'heartRate' });
      },
      onFailure: (failure) => {
        workout.failures.add(failure);
        this.publishState();
      },
    });
    this.sensors.watchMonitor(this.monitorId);
    return this.sensors.startPromise;
  }

  private async stopSensors(): Promise<void> {
    const { sensors } = this;
    this.sensors = null;
    clearInterval(this.tickTimer);
    await sensors?.stopSensors();
  }

  private handleTick({ hasNewHeartRate = false } = {}): void {
    const { workout } = this;
    if (!workout) return;
    workout.log.advanceToNow();
    const { elapsedMs, durationSec, isPaused } = workout.log.tracker;

    const checkpointIndex = Math.floor(elapsedMs / CHECKPOINT_INTERVAL_MS);
    if (checkpointIndex !== workout.checkpointIndex) {
      workout.checkpointIndex = checkpointIndex;
      if (!isPaused) workout.log.addEvent('checkpoint');
      void this.writeCheckpoint(workout);
    }
    const second = isPaused ? Math.floor(elapsedMs / SECOND_MS) : durationSec;
    if (hasNewHeartRate || second !== workout.publishedSecond) {
      workout.publishedSecond = second;
      this.publishState();
    }

    const figures = this.store.getState().workout?.figures;
    if (isPaused || figures?.monitorStatus === 'lost') this.sensors?.cancelLossNotification();
    if (figures?.isAtLimit && this.sensors) {
      this.logAction(workout, 'pause');
      void this.stopSensors();
    }
  }

  private logAction(workout: OpenWorkout, action: UserAction): void {
    workout.log.addEvent(action);
    this.publishState();
    void this.writeCheckpoint(workout);
  }

  private async writeCheckpoint({ writer, failures }: OpenWorkout): Promise<void> {
    try {
      await writer.writeCheckpoint();
      if (failures.delete('checkpoint')) this.publishState();
    } catch {
      failures.add('checkpoint');
      this.publishState();
    }
  }

  private publishState(): void {
    const { workout } = this;
    this.store.setState({
      workout: workout && {
        setup: workout.log.setup,
        figures: { ...workout.log.tracker.getFigures(), ...(!this.sensors && NO_HEART_RATE) },
        timeMs: workout.log.lastTimeMs,
        hasMonitor: this.monitorId !== null,
        failures: [...workout.failures],
        isInterrupted: workout.status === 'interrupted',
      },
    });
  }
}
