import { formatInstant } from '@exerta/domain/clock';
import type { NewPost } from '@exerta/domain/schemas/post';
import { buildSharedRouteShape } from '@exerta/domain/workout/anonymizeSamples';
import type { RouteShape } from '@exerta/domain/workout/routeShape';
import { eq } from 'drizzle-orm';

import { posts } from './tables';
import { lockUser } from '../account/queries';
import type { Database } from '../db/connection';
import { createIdConflictError } from '../http/errors';
import { claimPhoto } from '../media/photos';
import type { PhotoRow } from '../media/tables';
import { assertNoTombstone } from '../tombstones/queries';
import { getOwnWorkout } from '../workouts/queries';
import { getTimeline } from '../workouts/timelines';

/** Stores the post once. Repeating it changes nothing and returns `isNew` false. */
export function createPost(
  db: Database,
  userId: string,
  { photoUrls, ...post }: NewPost,
  now: number,
): Promise<{ isNew: boolean }> {
  return db.transaction(async (transaction) => {
    // Serializes this with a repeat of the request and with the deletion of the workout.
    await lockUser(transaction, userId);
    await assertNoTombstone(transaction, userId, post.id);
    const [storedPost] = await transaction
      .select({ userId: posts.userId })
      .from(posts)
      .where(eq(posts.id, post.id));
    if (storedPost?.userId === userId) return { isNew: false };

    const photos: PhotoRow[] = [];
    for (const url of photoUrls) photos.push(await claimPhoto(transaction, userId, url));
    const { rowCount } = await transaction
      .insert(posts)
      .values({
        ...post,
        userId,
        photoFileNames: photos.map((photo) => photo.fileName),
        firstPhotoAspectRatio: photos[0]?.aspectRatio,
        routeShape: await getOwnRouteShape(transaction, userId, post.workoutId),
        createdAt: formatInstant(now),
      })
      .onConflictDoNothing();
    if (rowCount === 0) throw createIdConflictError();
    return { isNew: true };
  });
}

/** Refuses a `workoutId` that is not the user's own. */
async function getOwnRouteShape(
  db: Database,
  userId: string,
  workoutId: string | null,
): Promise<RouteShape | null> {
  if (workoutId === null) return null;
  const workout = await getOwnWorkout(db, userId, workoutId);
  return buildSharedRouteShape(await getTimeline(db, workout.id));
}
