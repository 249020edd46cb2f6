import type { Clock } from '@exerta/domain/clock';

import type { LocationAccess, LocationFix, LocationProvider } from '../services/locationProvider';

type FixListener = (fix: LocationFix) => void;

const DEFAULT_FIX = { lat: 52.52, lon: 13.35, accuracyM: 5, speedMps: null, altitudeM: null };

export class FakeLocationProvider implements LocationProvider {
  access: LocationAccess = 'granted';
  /** Set it without a listener to simulate updates that a killed process left running. */
  hasBackgroundUpdates = false;
  private readonly foregroundListeners = new Set<FixListener>();
  private backgroundListener: FixListener | null = null;

  constructor(private readonly clock: Clock) {}

  async getAccess() {
    return this.access;
  }

  async requestAccess() {
    if (this.access === 'undetermined') this.access = 'granted';
    return this.access;
  }

  watchForegroundFixes(listener: FixListener) {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  async startBackgroundUpdates(listener: FixListener) {
    this.hasBackgroundUpdates = true;
    this.backgroundListener = listener;
  }

  async stopBackgroundUpdates() {
    this.hasBackgroundUpdates = false;
    this.backgroundListener = null;
  }

  emitFix(overrides: Partial<LocationFix> = {}) {
    const fix = { timeMs: this.clock.now(), ...DEFAULT_FIX, ...overrides };
    this.foregroundListeners.forEach((listener) => listener(fix));
    this.backgroundListener?.(fix);
  }
}
