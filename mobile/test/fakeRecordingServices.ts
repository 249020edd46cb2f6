import type { Clock } from '@exerta/domain/clock';

import { FakeHeartRateMonitor } from './FakeHeartRateMonitor';
import { FakeLocationProvider } from './FakeLocationProvider';
import type { BackgroundExecution } from '../services/backgroundExecution';
import type {
  AltitudeReading,
  Barometer,
  Pedometer,
  PedometerAccess,
  StepReading,
} from '../services/motionSensors';
import type { SystemSettingsPage } from '../services/recordingServices';
import type { Speech } from '../services/speech';

class FakePedometer implements Pedometer {
  readonly listeners = new Set<(reading: StepReading) => void>();
  access: PedometerAccess = 'granted';

  constructor(private readonly clock: Clock) {}

  async getAccess() {
    return this.access;
  }

  async requestAccess() {
    if (this.access === 'undetermined') this.access = 'granted';
    return this.access;
  }

  watchSteps(listener: (reading: StepReading) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitStepCount(stepCount: number, timeMs = this.clock.now()) {
    this.listeners.forEach((listener) => listener({ timeMs, stepCount }));
  }
}

class FakeBarometer implements Barometer {
  readonly listeners = new Set<(reading: AltitudeReading) => void>();
  needsMotionAccess = false;

  constructor(private readonly clock: Clock) {}

  watchAltitude(listener: (reading: AltitudeReading) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitAltitude(altitudeM: number, timeMs = this.clock.now()) {
    this.listeners.forEach((listener) => listener({ timeMs, altitudeM }));
  }
}

class FakeSpeech implements Speech {
  readonly spokenTexts: string[] = [];
  /** When false, a text is spoken until `stopSpeaking` or the next `speakText`. */
  finishesImmediately = true;
  private finishText = () => {};

  async speakText(text: string) {
    this.finishText();
    this.spokenTexts.push(text);
    if (!this.finishesImmediately)
      await new Promise<void>((resolve) => (this.finishText = resolve));
  }

  stopSpeaking() {
    this.finishText();
  }
}

class FakeBackgroundExecution implements BackgroundExecution {
  isServiceRunning = false;
  isScreenKeptAwake = false;
  isSensorLostNotificationScheduled = false;

  async startService() {
    this.isServiceRunning = true;
  }

  async stopService() {
    this.isServiceRunning = false;
  }

  keepScreenAwake() {
    this.isScreenKeptAwake = true;
    return () => void (this.isScreenKeptAwake = false);
  }

  scheduleSensorLostNotification() {
    this.isSensorLostNotificationScheduled = true;
    return () => void (this.isSensorLostNotificationScheduled = false);
  }
}

/** These fakes import neither Jest nor React Native, so they also run in plain Node. */
export function createFakeRecordingServices(clock: Clock) {
  const openedSettingsPages: SystemSettingsPage[] = [];
  return {
    heartRateMonitor: new FakeHeartRateMonitor(clock),
    location: new FakeLocationProvider(clock),
    pedometer: new FakePedometer(clock),
    barometer: new FakeBarometer(clock),
    speech: new FakeSpeech(),
    backgroundExecution: new FakeBackgroundExecution(),
    openedSettingsPages,
    openSystemSettings: async (page: SystemSettingsPage) => void openedSettingsPages.push(page),
  };
}
