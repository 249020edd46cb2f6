import { useIsFocused } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { deleteUser } from '@/api/account';
import { isRetryableError } from '@/api/errors';
import { deleteAllStoredPhotos } from '@/store/outbox/postPhotos';

import { useAccount } from './useAccount';
import { useRecorder } from './useRecorder';
import { useRuntime } from './useRuntime';

/** Deletes the account on the server, and only then its records on this phone. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, void> {
  const { sessionManager } = useRuntime();
  const account = useAccount();
  const recorder = useRecorder();
  const isFocused = useIsFocused();
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);

  async function completeDeletion(): Promise<void> {
    await Promise.all([
      recorder.discardWorkout(),
      deleteAllStoredPhotos(account),
      account.storage.deletePermanently(),
      sessionManager.endSession(),
    ]).catch((error) => console.warn('Some local records were not deleted', error));
    onDeleted();
  }

  // After a lost response, a 401 confirms the deletion. This holds only on this screen: a later
  // 401 can have another cause, and must not delete unsynced workouts.
  const handleUnauthorized = useEffectEvent(completeDeletion);
  useEffect(() => {
    if (!isOutcomeUnknown || !isFocused) return;
    return sessionManager.overrideUnauthorizedHandler(handleUnauthorized);
  }, [isFocused, isOutcomeUnknown, sessionManager]);

  return useMutation({
    mutationFn: () => deleteUser(account.api),
    onSuccess: completeDeletion,
    onError(error) {
      if (isRetryableError(error)) setIsOutcomeUnknown(true);
    },
  });
}
