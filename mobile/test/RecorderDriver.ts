import { SECOND_MS } from '@exerta/domain/clock';
import { TEST_USER_ID } from '@exerta/domain/test/builders';
import { FakeClock } from '@exerta/domain/test/FakeClock';
import { buildCoordinate, buildSetup } from '@exerta/domain/test/recordingBuilders';

import { WorkoutRecorder } from '@/recording/WorkoutRecorder';
import { AccountStorage } from '@/store/AccountStorage';

import { FAKE_MONITOR_DEVICE } from './FakeHeartRateMonitor';
import { createFakeRecordingServices } from './fakeRecordingServices';

// Timers fire only when a test advances them, as on a phone that has suspended them.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Runs a `WorkoutRecorder` on fake sensors, without screens. */
export class RecorderDriver {
  readonly clock = new FakeClock();
  readonly storage = new AccountStorage(TEST_USER_ID);
  sensors = createFakeRecordingServices(this.clock);
  recorder = this.createRecorder();
  private northM = 0;

  get workout() {
    return this.recorder.store.getState().workout;
  }

  /** Emits one heart rate and one fix for each second. A null value leaves that sensor silent. */
  async recordSeconds(secondCount, { hr = 124, speedMps = 3 } = {}) {
    for (let second = 0; second < secondCount; second += 1) {
      this.clock.advanceTime(SECOND_MS);
      this.northM += speedMps ?? 0;
      if (speedMps !== null) this.sensors.location.emitFix(buildCoordinate(this.northM));
      if (hr !== null) this.sensors.heartRateMonitor.emitHeartRate(hr);
      await flushPromises();
    }
  }

  /** Returns the upload that the recorder saves. */
  finishWorkout(estimatedEffort = null) {
    return this.recorder.finishWorkout(estimatedEffort, async (upload) => upload);
  }

  /** Ends the process without warning, and launches a new one on the same storage. */
  async killAndRestore() {
    jest.clearAllTimers();
    this.sensors = createFakeRecordingServices(this.clock);
    this.recorder = this.createRecorder();
    await this.recorder.restoreWorkout();
  }

  private createRecorder() {
    const services = { clock: this.clock, recording: this.sensors };
    const recorder = new WorkoutRecorder(services, this.storage);
    recorder.setMonitor(FAKE_MONITOR_DEVICE.id);
    return recorder;
  }
}

export async function startRecording(setup = {}) {
  const driver = new RecorderDriver();
  await driver.recorder.startWorkout(buildSetup(setup));
  return driver;
}
