import { buildEffortSamples } from '@exerta/domain/test/builders';

import { AccountStorage } from './AccountStorage';
import { markTimelineSynced, readTimeline, writeTimeline } from './timelineStorage';

const storage = new AccountStorage('user');
const timeline = {
  samples: buildEffortSamples([{ durationSec: 4000, effort: 60 }]),
  laps: [{ index: 0, startT: 0, endT: 4000 }],
  pauses: [],
  targets: [],
};

/** Marks each timeline as 24 hours long, oldest first. The phone keeps two of these. */
async function storeSyncedTimelines(workoutIds) {
  for (const [storedAt, workoutId] of workoutIds.entries()) {
    await writeTimeline(storage, workoutId, timeline);
    await markTimelineSynced(storage, { workoutId, sampleCount: 24 * 3600, storedAt });
  }
}

it('reads back a timeline of several chunks', async () => {
  await writeTimeline(storage, 'workout', timeline);

  expect(await readTimeline(storage, 'workout')).toEqual(timeline);
});

it('reads a timeline with a missing chunk as absent', async () => {
  await writeTimeline(storage, 'workout', timeline);
  await storage.removeItem('timelines/workout/1');

  expect(await readTimeline(storage, 'workout')).toBeNull();
});

it('evicts the oldest synced timeline beyond 48 hours', async () => {
  await storeSyncedTimelines(['first', 'second', 'third']);

  expect(await readTimeline(storage, 'first')).toBeNull();
  expect(await readTimeline(storage, 'second')).toEqual(timeline);
});

it('never evicts a timeline that is not synced', async () => {
  await writeTimeline(storage, 'unsynced', timeline);

  await storeSyncedTimelines(['first', 'second', 'third']);

  expect(await readTimeline(storage, 'unsynced')).toEqual(timeline);
});
