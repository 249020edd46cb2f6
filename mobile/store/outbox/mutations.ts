import type { Account } from '../account';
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

export function sendMutation(account: Account, mutation: Mutation): Promise<void> {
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

export async function discardMutation(account: Account, mutation: Mutation): Promise<void> {
  if (mutation.resource === 'workout') await discardWorkoutMutation(account, mutation);
  if (mutation.resource === 'post') await discardPostMutation(account, mutation);
}
