import { ACTIVITIES } from '@exerta/domain/activity';
import { HEART_RATE_HOLD_SEC } from '@exerta/domain/recording/EffortTracker';
import type { SensorReading } from '@exerta/domain/recording/events';
import type { WorkoutOptions } from '@exerta/domain/recording/setup';

import { createSerialQueue } from '@/helper/serialQueue';
import type { RecordingServices } from '@/services/recordingServices';
import type { Unsubscribe } from '@/services/subscription';

/** An app that is still running notices the loss first, and cancels the notification. */
const LOSS_NOTIFICATION_DELAY_SEC = HEART_RATE_HOLD_SEC + 2;

/** The process has one background service, so a late stop must not end the next workout's. */
const enqueueBackgroundOperation = createSerialQueue();

export type SensorFailure = 'background' | 'location';

interface SensorListener {
  onReading: (reading: SensorReading, timeMs: number) => void;
  onFailure: (failure: SensorFailure) => void;
}

/** Subscribes to the sensors that one workout needs, until `stopSensors` is called. */
export class WorkoutSensors {
  /** Resolves once the background service and location updates have started or failed. */
  readonly startPromise: Promise<void>;
  private readonly subscriptions: Unsubscribe[] = [];
  private unsubscribeFromMonitor: Unsubscribe | null = null;
  private cancelNotification: Unsubscribe | null = null;

  constructor(
    private readonly services: RecordingServices,
    { type, indoor, usesLocation }: WorkoutOptions,
    private readonly listener: SensorListener,
  ) {
    if (ACTIVITIES[type].isOnFoot) this.subscriptions.push(this.watchSteps());
    // Indoors, doors and ventilation change the pressure more than climbing does.
    if (!indoor) this.subscriptions.push(this.watchAltitude());
    this.startPromise = enqueueBackgroundOperation(() => this.startBackgroundWork(usesLocation));
  }

  /** Replaces the watched monitor. Null watches none. */
  watchMonitor(monitorId: string | null): void {
    this.cancelLossNotification();
    this.unsubscribeFromMonitor?.();
    this.unsubscribeFromMonitor = monitorId === null ? null : this.watchHeartRate(monitorId);
  }

  cancelLossNotification(): void {
    this.cancelNotification?.();
    this.cancelNotification = null;
  }

  async stopSensors(): Promise<void> {
    this.watchMonitor(null);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    await stopBackgroundWork(this.services);
  }

  private watchHeartRate(monitorId: string): Unsubscribe {
    const { heartRateMonitor, backgroundExecution } = this.services;
    let wasConnected = false;
    return heartRateMonitor.watchDevice(monitorId, {
      onReading: ({ hr, timeMs }) => this.listener.onReading({ kind: 'heartRate', hr }, timeMs),
      onConnectionChange: ({ isConnected }) => {
        if (isConnected) this.cancelLossNotification();
        if (wasConnected && !isConnected) {
          this.cancelNotification = backgroundExecution.scheduleSensorLostNotification(
            LOSS_NOTIFICATION_DELAY_SEC,
          );
        }
        wasConnected = isConnected;
      },
    });
  }

  private watchSteps(): Unsubscribe {
    let previousStepCount = 0;
    return this.services.pedometer.watchSteps(({ stepCount, timeMs }) => {
      const addedStepCount = stepCount - previousStepCount;
      previousStepCount = stepCount;
      this.listener.onReading({ kind: 'steps', addedStepCount }, timeMs);
    });
  }

  private watchAltitude(): Unsubscribe {
    return this.services.barometer.watchAltitude(({ altitudeM, timeMs }) =>
      this.listener.onReading({ kind: 'barometer', altitudeM }, timeMs),
    );
  }

  private async startBackgroundWork(usesLocation: boolean): Promise<void> {
    const { backgroundExecution, location } = this.services;
    const { onReading, onFailure } = this.listener;
    await backgroundExecution.startService().catch(() => onFailure('background'));
    if (!usesLocation) return;
    await location
      .startBackgroundUpdates(({ timeMs, ...fix }) =>
        onReading({ kind: 'location', ...fix }, timeMs),
      )
      .catch(() => onFailure('location'));
  }
}

/** Also stops what a killed process left running. Never rejects. */
export function stopBackgroundWork(services: RecordingServices): Promise<void> {
  return enqueueBackgroundOperation(async () => {
    await Promise.all([
      services.location.stopBackgroundUpdates().catch(console.warn),
      services.backgroundExecution.stopService().catch(console.warn),
    ]);
  });
}
