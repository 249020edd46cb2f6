import { formatInstant } from '@exerta/domain/clock';
import {
  describeMissingContent,
  postTextSchema,
  selectPostKind,
  type Post,
} from '@exerta/domain/schemas/post';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import { buildSharedRouteShape } from '@exerta/domain/workout/anonymizeSamples';
import { randomUUID } from 'expo-crypto';

import { UserFacingError } from '@/api/errors';

import type { Account } from './account';
import { enqueuePostCreate } from './outbox/postMutations';
import { applyWorkoutMutations, findCachedWorkout } from './outbox/workoutCache';
import { EMPTY_DRAFT, isDraftEmpty, type PostDraft } from './postDraft';
import { readTimeline } from './timelineStorage';

/** Returns the message for a draft that cannot be posted as it is, or null for a valid one. */
export function validateDraft(draft: PostDraft): string | null {
  const { data: text = '', error } = postTextSchema.safeParse(draft.text);
  return (
    error?.issues[0]?.message ?? describeMissingContent(selectPostKind(draft), { ...draft, text })
  );
}

/** Moves the valid draft to the outbox, which then owns its photos. Ignores an empty draft. */
export async function publishDraft(account: Account, author: PublicUser): Promise<void> {
  const { draft, updateDraft } = account.draftStore.getState();
  if (isDraftEmpty(draft)) return;
  const post: Post = {
    id: randomUUID(),
    userId: author.id,
    author,
    kind: selectPostKind(draft),
    text: postTextSchema.parse(draft.text),
    photoUrls: [],
    firstPhotoAspectRatio: draft.photos[0]?.aspectRatio ?? null,
    workoutId: draft.workoutId,
    ...(await readAttachedWorkout(account, draft.workoutId)),
    createdAt: formatInstant(account.services.clock.now()),
    likeCount: 0,
    isLiked: false,
    commentCount: 0,
  };
  await enqueuePostCreate(account, post, draft.photos);
  await updateDraft(EMPTY_DRAFT);
}

/** Uses only what is on the phone, so that posting works offline. */
async function readAttachedWorkout(
  { queryClient, outbox, storage }: Account,
  workoutId: string | null,
): Promise<Pick<Post, 'workout' | 'routeShape'>> {
  if (workoutId === null) return { workout: null, routeShape: null };

  const cachedWorkout = findCachedWorkout(queryClient, workoutId);
  const workout = applyWorkoutMutations(
    cachedWorkout ? [cachedWorkout] : [],
    outbox.items.map((item) => item.mutation).filter((mutation) => mutation.resource === 'workout'),
  ).find(({ id }) => id === workoutId);
  if (!workout) throw new UserFacingError('Remove the workout that isn’t available, then post.');

  const timeline = await readTimeline(storage, workoutId);
  return { workout, routeShape: timeline && buildSharedRouteShape(timeline) };
}
