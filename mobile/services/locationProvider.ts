import type { Unsubscribe } from './subscription';

/** Only `granted` yields fixes that are accurate enough to measure distance. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'servicesOff';

export interface LocationFix {
  /** When the receiver measured the fix, which can be long before its delivery. */
  timeMs: number;
  lat: number;
  lon: number;
  /** Always positive. */
  accuracyM: number;
  speedMps: number | null;
  altitudeM: number | null;
}

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;

  /** Shows the system's permission prompt, unless it has been answered for good. */
  requestAccess(): Promise<LocationAccess>;

  /** Delivers fixes while the app is visible, to show the signal before a workout starts. */
  watchForegroundFixes(listener: (fix: LocationFix) => void): Unsubscribe;

  /**
   * Delivers about one fix a second, also with the screen locked. Fixes can be late, repeated or out
   * of order. Rejects without permission, and on Android if the app is not visible.
   */
  startBackgroundUpdates(listener: (fix: LocationFix) => void): Promise<void>;

  /** Stops the updates, including those that a killed process left running. Safe when none run. */
  stopBackgroundUpdates(): Promise<void>;
}
