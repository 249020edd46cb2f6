import { SECOND_MS } from '@exerta/domain/clock';
import { MAX_ACCURACY_M } from '@exerta/domain/recording/events';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { LocationAccess } from '@/services/locationProvider';
import type { PedometerAccess } from '@/services/motionSensors';
import type { SystemSettingsPage } from '@/services/recordingServices';

import { useExpiringState } from './useExpiringState';
import { useServices } from './useRuntime';

const FIX_LIFETIME_MS = 15 * SECOND_MS;

interface SensorAccess<Access> {
  /** Undefined until it is known. It is read again whenever the user returns to the app. */
  access: Access | undefined;
  requestAccess: () => Promise<unknown>;
  openSettings: (page: SystemSettingsPage) => Promise<unknown>;
}

export function useLocationAccess(): SensorAccess<LocationAccess> {
  return useSensorAccess('location', useServices().recording.location);
}

export function usePedometerAccess(): SensorAccess<PedometerAccess> {
  return useSensorAccess('pedometer', useServices().recording.pedometer);
}

/** Runs GPS while the screen is focused, which also gives the workout an early first fix. */
export function useGpsSignal(): 'searching' | 'weak' | 'ready' {
  const { location } = useServices().recording;
  const [accuracyM, setAccuracyM] = useExpiringState<number>(FIX_LIFETIME_MS);
  useFocusEffect(
    useCallback(
      () => location.watchForegroundFixes((fix) => setAccuracyM(fix.accuracyM)),
      [location, setAccuracyM],
    ),
  );
  if (accuracyM === null) return 'searching';
  return accuracyM <= MAX_ACCURACY_M ? 'ready' : 'weak';
}

function useSensorAccess<Access extends string>(
  sensorName: string,
  sensor: { getAccess(): Promise<Access>; requestAccess(): Promise<Access> },
): SensorAccess<Access> {
  const { openSystemSettings } = useServices().recording;
  const { data, refetch } = useQuery({
    queryKey: ['sensorAccess', sensorName],
    queryFn: () => sensor.getAccess(),
    meta: { isPersisted: false },
  });
  return {
    access: data,
    requestAccess: () => sensor.requestAccess().then(() => refetch()),
    openSettings: (page) => openSystemSettings(page).then(() => refetch()),
  };
}
