import type { Account } from '../account';
import { saveQueryCache } from '../queryPersistence';
import { sendCommentMutation, type CommentMutation } from './commentMutations';
import { sendNudgeMutation, type NudgeMutation } from './nudgeMutations';
import { discardPostMutation, sendPostMutation, type PostMutation } from './postMutations';
import {
  discardWorkoutMutation,
  sendWorkoutMutation,
  type WorkoutMutation,
} from './workoutMutations';

/** Every write that works offline. These are stored on the phone, so their shapes must stay readable. */
export type Mutation = WorkoutMutation | PostMutation | CommentMutation | NudgeMutation;

export async function sendMutation(account: Account, mutation: Mutation): Promise<void> {
  await sendAndCacheMutation(account, mutation);
  // The outbox item is removed next, which leaves the cache as the phone's only copy.
  await saveQueryCache(account.queryClient, account.storage);
}

export async function discardMutation(account: Account, mutation: Mutation): Promise<void> {
  if (mutation.resource === 'workout') await discardWorkoutMutation(account, mutation);
  if (mutation.resource === 'post') await discardPostMutation(account, mutation);
}

/** Streak, leaderboard, challenges, badges, posts and reports all derive from workouts. */
export function refetchDerivedData({ queryClient }: Account, sentMutations: Mutation[]): void {
  const hasWorkoutChange = sentMutations.some(({ resource }) => resource === 'workout');
  if (hasWorkoutChange) void queryClient.invalidateQueries();
}

function sendAndCacheMutation(account: Account, mutation: Mutation): Promise<void> {
  switch (mutation.resource) {
    case 'workout':
      return sendWorkoutMutation(account, mutation);
    case 'post':
      return sendPostMutation(account, mutation);
    case 'comment':
      return sendCommentMutation(account, mutation);
    case 'nudge':
      return sendNudgeMutation(account, mutation);
  }
}
