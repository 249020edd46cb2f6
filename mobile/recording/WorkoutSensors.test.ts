import { buildSetup } from '@exerta/domain/test/recordingBuilders';

import { RecorderDriver, startRecording } from '@/test/RecorderDriver';

function listActiveSensors({ sensors }) {
  return [
    sensors.heartRateMonitor.deviceListeners.size > 0 && 'monitor',
    sensors.location.hasBackgroundUpdates && 'location',
    sensors.pedometer.listeners.size > 0 && 'pedometer',
    sensors.barometer.listeners.size > 0 && 'barometer',
    sensors.backgroundExecution.isServiceRunning && 'service',
  ].filter(Boolean);
}

it.each([
  {
    type: 'run',
    indoor: false,
    expected: ['monitor', 'location', 'pedometer', 'barometer', 'service'],
  },
  { type: 'cycle', indoor: false, expected: ['monitor', 'location', 'barometer', 'service'] },
  { type: 'walk', indoor: true, expected: ['monitor', 'pedometer', 'service'] },
])('starts only what a $type with indoor $indoor needs', async ({ type, indoor, expected }) => {
  const driver = await startRecording({ type, indoor, usesLocation: !indoor });

  expect(listActiveSensors(driver)).toEqual(expected);
});

it('stops everything when the workout is discarded while it is starting', async () => {
  const driver = new RecorderDriver();

  await Promise.all([driver.recorder.startWorkout(buildSetup()), driver.recorder.discardWorkout()]);

  expect(listActiveSensors(driver)).toEqual([]);
});

it('keeps the sensors of a workout that starts while the previous one is stopping', async () => {
  const driver = new RecorderDriver();
  const { recorder } = driver;

  await Promise.all([
    recorder.startWorkout(buildSetup()),
    recorder.discardWorkout(),
    recorder.startWorkout(buildSetup({ type: 'cycle' })),
  ]);

  expect(listActiveSensors(driver)).toEqual(['monitor', 'location', 'barometer', 'service']);
});

it('converts the pedometer’s running total to steps', async () => {
  const driver = await startRecording();

  for (const stepCount of [3, 5, 12]) {
    driver.clock.advanceTime(1000);
    driver.sensors.pedometer.emitStepCount(stepCount);
  }

  expect(driver.workout.figures.steps).toBe(12);
});

it('records heart rate and reports the failure when location updates cannot start', async () => {
  const driver = new RecorderDriver();
  driver.sensors.location.startBackgroundUpdates = () => Promise.reject(new Error('Denied'));

  await driver.recorder.startWorkout(buildSetup());
  await driver.recordSeconds(2);

  expect(driver.workout).toMatchObject({ failures: ['location'], figures: { effort: 50 } });
});

describe('the notification for a disconnected monitor', () => {
  async function disconnectMonitor() {
    const driver = await startRecording();
    await driver.recordSeconds(5);
    driver.sensors.heartRateMonitor.setConnected(false);
    return driver;
  }

  it('is scheduled in case the app is suspended', async () => {
    const { sensors } = await disconnectMonitor();

    expect(sensors.backgroundExecution.isSensorLostNotificationScheduled).toBe(true);
  });

  it('is cancelled when the monitor reconnects', async () => {
    const { sensors } = await disconnectMonitor();

    sensors.heartRateMonitor.setConnected(true);

    expect(sensors.backgroundExecution.isSensorLostNotificationScheduled).toBe(false);
  });

  it('is cancelled when the app keeps running and notices the loss itself', async () => {
    const driver = await disconnectMonitor();

    await driver.recordSeconds(11, { hr: null });

    expect(driver.sensors.backgroundExecution.isSensorLostNotificationScheduled).toBe(false);
  });
});
