import { DAY_MS, MINUTE_MS } from '@exerta/domain/clock';
import { buildSetup, buildStep } from '@exerta/domain/test/recordingBuilders';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { flushPromises, startRecording } from '@/test/RecorderDriver';

async function recordWithSensorGap({ runsTimers }) {
  const driver = await startRecording({ planSteps: [buildStep({ durationSec: 50 })] });
  await driver.recordSeconds(40);
  for (let second = 0; second < 30; second += 1) {
    await driver.recordSeconds(1, { hr: null, speedMps: null });
    if (runsTimers) jest.advanceTimersByTime(1000);
  }
  await driver.recordSeconds(40, { hr: 160 });
  return driver.finishWorkout();
}

it('saves the same workout when timers never fire', async () => {
  const expected = await recordWithSensorGap({ runsTimers: true });

  expect(expected).toMatchObject({ durationSec: 110, distanceM: 237, source: 'sensor' });
  expect(await recordWithSensorGap({ runsTimers: false })).toEqual(expected);
});

it('keeps time from its timer when no sensor reports', async () => {
  const driver = await startRecording();

  driver.clock.advanceTime(7000);
  jest.advanceTimersByTime(250);

  expect(driver.workout.figures.durationSec).toBe(7);
});

it('treats a connected monitor that sends 0 as lost', async () => {
  const driver = await startRecording();
  await driver.recordSeconds(5);

  await driver.recordSeconds(11, { hr: 0 });

  expect(driver.workout.figures).toMatchObject({ monitorStatus: 'lost', effort: null });
});

it('refuses a second workout', async () => {
  const driver = await startRecording();

  await expect(driver.recorder.startWorkout(buildSetup())).rejects.toThrow(
    'Finish your current workout',
  );
});

it('removes the checkpoints after the workout is saved', async () => {
  const driver = await startRecording();
  await driver.recordSeconds(60);

  await driver.finishWorkout();

  expect(driver.workout).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('after a failed save', () => {
  async function failToSave() {
    const driver = await startRecording();
    await driver.recordSeconds(62);
    const result = driver.recorder.finishWorkout(null, () => Promise.reject(new Error('Full')));
    await expect(result).rejects.toThrow('Full');
    driver.clock.advanceTime(MINUTE_MS);
    return driver;
  }

  it('saves the same workout on the next attempt', async () => {
    const driver = await failToSave();

    expect(await driver.finishWorkout()).toMatchObject({ durationSec: 62 });
  });

  it('restores the workout at the next launch', async () => {
    const driver = await failToSave();

    await driver.killAndRestore();

    expect(driver.workout.figures.durationSec).toBe(62);
  });
});

it('pauses and stops the sensors at 24 hours', async () => {
  const driver = await startRecording();

  driver.clock.advanceTime(DAY_MS + MINUTE_MS);
  jest.advanceTimersByTime(250);
  await flushPromises();

  expect(driver.workout.figures).toMatchObject({ durationSec: 86_400, isPaused: true });
  expect(driver.sensors.location.hasBackgroundUpdates).toBe(false);
});

it('counts the time between a kill and Resume as a pause', async () => {
  const driver = await startRecording();
  await driver.recordSeconds(40);
  driver.clock.advanceTime(10 * MINUTE_MS);
  await driver.killAndRestore();

  driver.recorder.recoverWorkout(0);
  driver.recorder.applyAction('resume');
  await driver.recordSeconds(30);

  expect(await driver.finishWorkout()).toMatchObject({
    durationSec: 70,
    pauses: [{ t: 40, durationSec: 600 }],
  });
});

it('does not show the heart rate from before a kill as current', async () => {
  const driver = await startRecording();
  await driver.recordSeconds(40);
  await driver.killAndRestore();

  driver.recorder.recoverWorkout(0);

  expect(driver.workout.figures).toMatchObject({ hr: null, effort: null });
});

it('ends a recovered workout at the time that the user gives', async () => {
  const driver = await startRecording({ indoor: true, usesLocation: false });
  driver.clock.advanceTime(90 * MINUTE_MS);
  await driver.killAndRestore();

  driver.recorder.recoverWorkout(45 * MINUTE_MS);

  expect(await driver.finishWorkout(60)).toMatchObject({ durationSec: 2700, pauses: [] });
});
