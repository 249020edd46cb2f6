import type { Account } from '../account';
import {
  discardWorkoutMutation,
  sendWorkoutMutation,
  type WorkoutMutation,
} from './workoutMutations';

/** Every write that works offline. These are stored on the phone, so their shapes must stay readable. */
export type Mutation = WorkoutMutation;

export function sendMutation(account: Account, mutation: Mutation): Promise<void> {
  switch (mutation.resource) {
    case 'workout':
      return sendWorkoutMutation(account, mutation);
  }
}

export async function discardMutation(account: Account, mutation: Mutation): Promise<void> {
  if (mutation.resource === 'workout') await discardWorkoutMutation(account, mutation);
}
