import { randomBytes } from 'node:crypto';

import { formatInstant } from '@exerta/domain/clock';
import { PHOTO_UNAVAILABLE_CODE } from '@exerta/domain/schemas/photo';
import { and, eq } from 'drizzle-orm';

import { encodePhoto } from './encodePhoto';
import { unattachedPhotos, type PhotoRow } from './tables';
import { lockUser } from '../account/queries';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { ApiError } from '../http/errors';

export function isPhotoFileName(text: string): boolean {
  return /^[0-9a-f]{32}\.jpg$/.test(text);
}

export function buildPhotoUrl({ PUBLIC_URL }: Config, fileName: string): string {
  return `${PUBLIC_URL.replace(/\/$/, '')}/media/${fileName}`;
}

/** Stores `upload` without its metadata under an unguessable name, and returns its URL. */
export async function savePhoto(
  { db, clock, config, mediaStore }: ServerContext,
  userId: string,
  upload: Buffer,
): Promise<string> {
  const { content, aspectRatio } = await encodePhoto(upload);
  const fileName = `${randomBytes(16).toString('hex')}.jpg`;
  await db.transaction(async (transaction) => {
    // Deleting the account waits for this lock, so it cannot miss the file.
    await lockUser(transaction, userId);
    await transaction
      .insert(unattachedPhotos)
      .values({ fileName, userId, aspectRatio, createdAt: formatInstant(clock.now()) });
    await mediaStore.saveFile(fileName, content);
  });
  return buildPhotoUrl(config, fileName);
}

/** Removes the user's photo at `url` from the unattached ones. The caller then owns its file. */
export async function claimPhoto(
  transaction: Database,
  userId: string,
  url: string,
): Promise<PhotoRow> {
  const fileName = url.slice(url.lastIndexOf('/') + 1);
  if (!isPhotoFileName(fileName)) throw createPhotoUnavailableError();
  const [photo] = await transaction
    .delete(unattachedPhotos)
    .where(and(eq(unattachedPhotos.fileName, fileName), eq(unattachedPhotos.userId, userId)))
    .returning();
  if (!photo) throw createPhotoUnavailableError();
  return photo;
}

function createPhotoUnavailableError(): ApiError {
  return new ApiError(400, PHOTO_UNAVAILABLE_CODE, 'A photo is no longer available. Add it again.');
}
