import { DAY_MS, formatInstant } from '@exerta/domain/clock';
import { lte, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { unattachedPhotos } from './tables';
import type { Database } from '../db/connection';
import { enqueueJob, type Job } from '../jobs/queue';

const UNATTACHED_PHOTO_LIFETIME_MS = 7 * DAY_MS;

const deletePhotoFilesJob: Job<{ fileNames: string[] }> = {
  name: 'delete_photo_files',
  payloadSchema: z.object({ fileNames: z.array(z.string()) }),
  async run({ mediaStore }, { fileNames }) {
    for (const fileName of fileNames) await mediaStore.deleteFile(fileName);
  },
};

const deleteExpiredPhotosJob: Job = {
  name: 'delete_expired_photos',
  payloadSchema: z.unknown(),
  schedule: '20 * * * *',
  async run({ db, clock }) {
    const cutoff = formatInstant(clock.now() - UNATTACHED_PHOTO_LIFETIME_MS);
    await db.transaction((transaction) =>
      deleteUnattachedPhotos(transaction, lte(unattachedPhotos.createdAt, cutoff)),
    );
  },
};

export const MEDIA_JOBS: Job[] = [deletePhotoFilesJob, deleteExpiredPhotosJob];

/** Deletes the files after `transaction` commits, because a rollback could not restore them. */
export async function enqueuePhotoFileDeletion(
  transaction: Database,
  fileNames: string[],
): Promise<void> {
  if (fileNames.length > 0) await enqueueJob(transaction, deletePhotoFilesJob, { fileNames });
}

export async function deleteUnattachedPhotos(transaction: Database, condition: SQL): Promise<void> {
  const photos = await transaction.delete(unattachedPhotos).where(condition).returning();
  await enqueuePhotoFileDeletion(
    transaction,
    photos.map((photo) => photo.fileName),
  );
}
