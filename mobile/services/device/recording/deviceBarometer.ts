import { SECOND_MS } from '@exerta/domain/clock';
import { Barometer as ExpoBarometer, type BarometerMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import { subscribeToForeground } from '../../appState';
import type { Barometer } from '../../motionSensors';

const SEA_LEVEL_PRESSURE_HPA = 1013.25;

export const deviceBarometer: Barometer = {
  needsMotionAccess: Platform.OS === 'ios',

  watchAltitude(listener) {
    // `relativeAltitude` exists only on iOS, and restarts at 0 with each subscription.
    function reportAltitude({ pressure }: BarometerMeasurement): void {
      if (pressure > 0) listener({ timeMs: Date.now(), altitudeM: calculateAltitudeM(pressure) });
    }

    ExpoBarometer.setUpdateInterval(SECOND_MS);
    let subscription = ExpoBarometer.addListener(reportAltitude);
    // On Android the library ends the subscription when the app is swiped away (SensorProxy.kt).
    const unsubscribeFromForeground = subscribeToForeground(() => {
      subscription.remove();
      subscription = ExpoBarometer.addListener(reportAltitude);
    });

    return () => {
      subscription.remove();
      unsubscribeFromForeground();
    };
  },
};

/** The barometric formula of the International Standard Atmosphere. */
function calculateAltitudeM(pressureHpa: number): number {
  return 44_330 * (1 - (pressureHpa / SEA_LEVEL_PRESSURE_HPA) ** (1 / 5.255));
}
