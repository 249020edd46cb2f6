import type { Recording, RecordingEvent } from '@exerta/domain/recording/events';
import type { RecordingSetup } from '@exerta/domain/recording/setup';

import { createSerialQueue } from '@/helper/serialQueue';
import type { AccountStorage } from '@/store/AccountStorage';

/** About 40 KB, or two minutes with every sensor. */
const EVENTS_PER_BLOCK = 500;

const SETUP_PREFIX = 'recording/setups/';
const EVENT_PREFIX = 'recording/events/';

export type CheckpointStorage = Pick<AccountStorage, 'readAllJson' | 'writeJson' | 'removeAll'>;

/** Consecutive events of the log. Chunks overlap when a kill interrupted the merge into a block. */
interface EventChunk {
  startIndex: number;
  events: RecordingEvent[];
}

/**
 * Stores a growing recording. Each checkpoint adds one small key with the new events. Full blocks
 * then replace those keys, because for every new key iOS rewrites a manifest that holds all keys
 * and all values of up to 1,024 characters (RNCAsyncStorage.mm).
 */
export class CheckpointWriter {
  private readonly eventPrefix: string;
  private isSetupStored = false;
  private storedEventCount: number;
  private mergedEventCount: number;
  private readonly enqueueOperation = createSerialQueue();

  /** The events that `recording` has at this time must already be in `storage`. */
  constructor(
    private readonly storage: CheckpointStorage,
    private readonly recording: Recording,
  ) {
    this.eventPrefix = getEventPrefix(recording.setup);
    this.storedEventCount = recording.events.length;
    this.mergedEventCount = this.storedEventCount - (this.storedEventCount % EVENTS_PER_BLOCK);
  }

  /** Stores every event that is not yet stored, including those of a failed checkpoint. */
  writeCheckpoint(): Promise<void> {
    return this.enqueueOperation(() => this.writeNewEvents());
  }

  removeCheckpoints(): Promise<void> {
    return this.enqueueOperation(async () => {
      // Without its setup, a partly removed recording is not offered for recovery.
      await this.storage.removeAll(SETUP_PREFIX + this.recording.setup.workoutId);
      await this.storage.removeAll(this.eventPrefix);
    });
  }

  private async writeNewEvents(): Promise<void> {
    const { setup, events } = this.recording;
    const eventCount = events.length;
    if (!this.isSetupStored) await this.storage.writeJson(SETUP_PREFIX + setup.workoutId, setup);
    this.isSetupStored = true;

    while (eventCount - this.mergedEventCount >= EVENTS_PER_BLOCK) {
      const endIndex = this.mergedEventCount + EVENTS_PER_BLOCK;
      await this.writeChunk('blocks', this.mergedEventCount, endIndex);
      this.mergedEventCount = endIndex;
      await this.storage.removeAll(`${this.eventPrefix}recent/`);
    }
    if (eventCount > this.storedEventCount) {
      await this.writeChunk('recent', this.storedEventCount, eventCount);
    }
  }

  private async writeChunk(
    group: 'blocks' | 'recent',
    startIndex: number,
    endIndex: number,
  ): Promise<void> {
    const events = this.recording.events.slice(startIndex, endIndex);
    const chunk: EventChunk = { startIndex, events };
    await this.storage.writeJson(`${this.eventPrefix}${group}/${startIndex}`, chunk);
    this.storedEventCount = endIndex;
  }
}

/** Returns the recording that a killed process left, if any. */
export async function readRecording(storage: CheckpointStorage): Promise<Recording | null> {
  const [setup] = await storage.readAllJson<RecordingSetup>(SETUP_PREFIX);
  if (!setup) {
    // A kill during `removeCheckpoints` leaves events without a setup.
    await storage.removeAll(EVENT_PREFIX);
    return null;
  }

  const chunks = await storage.readAllJson<EventChunk>(getEventPrefix(setup));
  const events: RecordingEvent[] = [];
  for (const chunk of chunks.sort((first, second) => first.startIndex - second.startIndex)) {
    const overlapCount = Math.max(0, events.length - chunk.startIndex);
    events.push(...chunk.events.slice(overlapCount));
  }
  return { setup, events };
}

function getEventPrefix({ workoutId }: RecordingSetup): string {
  return `${EVENT_PREFIX}${workoutId}/`;
}
