import type { Sample, Timeline } from '@exerta/domain/schemas/timeline';

import type { AccountStorage } from './AccountStorage';

/** About 200 KB with GPS. Android cannot read a value above 2 MB. */
const SAMPLES_PER_CHUNK = 1800;

/** The phone keeps this many samples of workouts that the server has: 48 hours, about 20 MB. */
const MAX_SYNCED_SAMPLE_COUNT = 48 * 3600;

type TimelineIndex = Omit<Timeline, 'samples'> & { chunkCount: number };

interface SyncedTimeline {
  workoutId: string;
  sampleCount: number;
  storedAt: number;
}

/** Writes the index last, so an interrupted write leaves no readable timeline. */
export async function writeTimeline(
  storage: AccountStorage,
  workoutId: string,
  { samples, ...intervals }: Timeline,
): Promise<void> {
  const chunkCount = Math.ceil(samples.length / SAMPLES_PER_CHUNK);
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    const chunk = samples.slice(
      chunkIndex * SAMPLES_PER_CHUNK,
      (chunkIndex + 1) * SAMPLES_PER_CHUNK,
    );
    await storage.writeJson(`timelines/${workoutId}/${chunkIndex}`, chunk);
  }
  const index: TimelineIndex = { ...intervals, chunkCount };
  await storage.writeJson(`timelines/${workoutId}/index`, index);
}

/** Returns null unless the whole timeline is on the phone. */
export async function readTimeline(
  storage: AccountStorage,
  workoutId: string,
): Promise<Timeline | null> {
  const index = await storage.readJson<TimelineIndex>(`timelines/${workoutId}/index`);
  if (!index) return null;
  const { chunkCount, ...intervals } = index;
  const chunks: Sample[][] = [];
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    const chunk = await storage.readJson<Sample[]>(`timelines/${workoutId}/${chunkIndex}`);
    if (!chunk) return null;
    chunks.push(chunk);
  }
  return { ...intervals, samples: chunks.flat() };
}

export async function removeTimeline(storage: AccountStorage, workoutId: string): Promise<void> {
  await storage.removeAll(`timelines/${workoutId}/`);
  await storage.removeItem(`synced-timelines/${workoutId}`);
}

export async function isTimelineSynced(
  storage: AccountStorage,
  workoutId: string,
): Promise<boolean> {
  return (await storage.getItem(`synced-timelines/${workoutId}`)) !== null;
}

/** Records that the server has a timeline. Only such timelines are evicted, oldest first. */
export async function markTimelineSynced(
  storage: AccountStorage,
  timeline: SyncedTimeline,
): Promise<void> {
  await storage.writeJson(`synced-timelines/${timeline.workoutId}`, timeline);

  const syncedTimelines = await storage.readAllJson<SyncedTimeline>('synced-timelines/');
  syncedTimelines.sort((first, second) => second.storedAt - first.storedAt);
  let totalSampleCount = 0;
  for (const { workoutId, sampleCount } of syncedTimelines) {
    totalSampleCount += sampleCount;
    if (totalSampleCount > MAX_SYNCED_SAMPLE_COUNT) await removeTimeline(storage, workoutId);
  }
}
