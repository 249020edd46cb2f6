import { Barometer } from 'expo-sensors';

import { FakeEmitter } from '@/test/FakeEmitter';
import { setAppState } from '@/test/platform';

import { deviceBarometer } from './deviceBarometer';

jest.mock('expo-sensors', () => ({
  Barometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

function watchAltitude() {
  const sensor = new FakeEmitter();
  Barometer.addListener.mockImplementation(sensor.addListener);
  const altitudes = [];
  const unsubscribe = deviceBarometer.watchAltitude(({ altitudeM }) =>
    altitudes.push(Math.round(altitudeM)),
  );
  return { sensor, altitudes, unsubscribe };
}

it.each([
  [1013.25, [0]],
  [898.76, [1000]],
  [0, []],
])('reports %d hPa as the altitudes %j', (pressure, expectedAltitudes) => {
  const { sensor, altitudes } = watchAltitude();

  sensor.emitEvent({ pressure });

  expect(altitudes).toEqual(expectedAltitudes);
});

it('subscribes again when the user returns after swiping the app away', () => {
  const { sensor, altitudes } = watchAltitude();
  sensor.listeners.clear();

  setAppState('active');
  sensor.emitEvent({ pressure: 1013.25 });

  expect(altitudes).toEqual([0]);
});

it('stays unsubscribed when the user returns after the workout', () => {
  const { sensor, unsubscribe } = watchAltitude();

  unsubscribe();
  setAppState('active');

  expect(sensor.listeners.size).toBe(0);
});
