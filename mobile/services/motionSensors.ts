import type { Unsubscribe } from './subscription';

export type PedometerAccess = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface StepReading {
  timeMs: number;
  /** The total since the subscription began. It never decreases. */
  stepCount: number;
}

export interface Pedometer {
  getAccess(): Promise<PedometerAccess>;

  /** Shows the system's permission prompt, unless it has been answered for good. */
  requestAccess(): Promise<PedometerAccess>;

  /** Silent without access. Steps taken with the screen locked can arrive in one late reading. */
  watchSteps(listener: (reading: StepReading) => void): Unsubscribe;
}

export interface AltitudeReading {
  timeMs: number;
  /** From air pressure, so only differences are meaningful. */
  altitudeM: number;
}

export interface Barometer {
  /** True on iOS, where the barometer shares the permission of `Pedometer`. */
  needsMotionAccess: boolean;

  /** About one reading a second. Silent without a barometer, and on Android in the background. */
  watchAltitude(listener: (reading: AltitudeReading) => void): Unsubscribe;
}
