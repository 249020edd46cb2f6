import { buildManualUpload, TEST_USER_ID } from '@exerta/domain/test/builders';

import { AccountStorage } from '@/store/AccountStorage';
import { Outbox } from '@/store/outbox/Outbox';
import { enqueueWorkoutCreate } from '@/store/outbox/workoutMutations';

import { fakeApi } from './fakeApi';

/** Call it before the app renders. The server fails every upload. */
export function storeUnsyncedWorkout() {
  fakeApi.onPost('/workouts').reply(503);
  const storage = new AccountStorage(TEST_USER_ID);
  const account = { userId: TEST_USER_ID, storage, outbox: new Outbox(storage, null) };
  return enqueueWorkoutCreate(account, buildManualUpload());
}
