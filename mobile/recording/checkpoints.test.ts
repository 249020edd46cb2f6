import { KILOBYTE } from '@exerta/domain/byteSize';
import { buildEvents, buildFix, buildSetup } from '@exerta/domain/test/recordingBuilders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { AccountStorage } from '@/store/AccountStorage';
import { flushPromises, startRecording } from '@/test/RecorderDriver';

import { CheckpointWriter, readRecording } from './checkpoints';

function createWriter() {
  const storage = new AccountStorage('user');
  const recording = { setup: buildSetup(), events: [] };
  const writer = new CheckpointWriter(storage, recording);

  function appendEvents(eventCount) {
    const startSecond = recording.events.length;
    recording.events.push(...buildEvents(startSecond, startSecond + eventCount - 1, buildFix));
    return writer.writeCheckpoint();
  }

  return { storage, recording, appendEvents };
}

it('loses at most 5 seconds however often and whenever the process is killed', async () => {
  const secondCounts = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(secondCounts, async (secondCountsBetweenKills) => {
    const driver = await startRecording();
    for (const secondCount of secondCountsBetweenKills) {
      await driver.recordSeconds(secondCount);
      const { durationSec, distanceM } = driver.workout.figures;

      await driver.killAndRestore();

      const { figures } = driver.workout;
      expect(Math.abs(durationSec - figures.durationSec)).toBeLessThanOrEqual(5);
      expect(Math.abs(distanceM - figures.distanceM)).toBeLessThanOrEqual(15);
      driver.recorder.recoverWorkout(0);
      driver.recorder.applyAction('resume');
      await flushPromises();
    }
    await driver.recorder.discardWorkout();
  });
  await fc.assert(property, { numRuns: 25 });
});

it('reports a failed checkpoint', async () => {
  const driver = await startRecording();
  jest.spyOn(driver.storage, 'writeJson').mockRejectedValue(new Error('Full'));

  await driver.recordSeconds(5);

  expect(driver.workout.failures).toEqual(['checkpoint']);
});

it('stores the events of a failed checkpoint with the next one', async () => {
  const { storage, recording, appendEvents } = createWriter();
  jest.spyOn(storage, 'writeJson').mockRejectedValueOnce(new Error('Full'));
  await expect(appendEvents(20)).rejects.toThrow('Full');

  await appendEvents(20);

  expect(await readRecording(storage)).toEqual(recording);
});

it('reads each event once when a merge was interrupted', async () => {
  const { storage, recording, appendEvents } = createWriter();
  await appendEvents(250);
  await appendEvents(240);
  jest.spyOn(storage, 'removeAll').mockRejectedValueOnce(new Error('Killed'));

  await expect(appendEvents(10)).rejects.toThrow('Killed');

  expect(await readRecording(storage)).toEqual(recording);
});

it('merges small checkpoints, so that the key count stays low', async () => {
  const { appendEvents } = createWriter();

  for (let index = 0; index < 101; index += 1) await appendEvents(20);

  // The setup, four blocks and one recent checkpoint.
  expect(await AsyncStorage.getAllKeys()).toHaveLength(6);
});

it('splits a large backlog into small values', async () => {
  await createWriter().appendEvents(20_000);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(Math.max(...entries.map(([, value]) => value.length))).toBeLessThan(100 * KILOBYTE);
});
