import type { CodeVerification, PasswordSignIn } from '@exerta/domain/schemas/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteUser } from '@/api/account';
import { requestCode, revokeToken, verifyCode, verifyPassword } from '@/api/auth';
import { deleteAllStoredPhotos } from '@/store/outbox/postPhotos';

import { useAccount } from './useAccount';
import { useDiscardRecording, useRecorder } from './useRecorder';
import { useRuntime } from './useRuntime';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { anonymousApi } = useRuntime();
  return useMutation({ mutationFn: (email) => requestCode(anonymousApi, email) });
}

export function useCodeSignIn(): UseMutationResult<void, Error, CodeVerification> {
  const { anonymousApi, sessionManager } = useRuntime();
  return useMutation({
    mutationFn: async (body) => sessionManager.startSession(await verifyCode(anonymousApi, body)),
  });
}

export function usePasswordSignIn(): UseMutationResult<void, Error, PasswordSignIn> {
  const { anonymousApi, sessionManager } = useRuntime();
  return useMutation({
    mutationFn: async (body) =>
      sessionManager.startSession(await verifyPassword(anonymousApi, body)),
  });
}

/** Sets a new password, which signs out every other phone and keeps this one signed in. */
export function useChangePassword(): UseMutationResult<void, Error, Required<CodeVerification>> {
  const { anonymousApi, sessionManager } = useRuntime();
  const { outbox, queryClient } = useAccount();
  return useMutation({
    // A wrong code gets 401, which the account's client would take for a revoked token.
    mutationFn: (body) => sessionManager.renewToken(() => verifyCode(anonymousApi, body)),
    // Repeats the requests that were refused for the old token.
    onSuccess() {
      void outbox.flush();
      void queryClient.invalidateQueries();
    },
  });
}

/** The returned function does not wait for the server, so it also works offline. */
export function useSignOut(): () => Promise<void> {
  const { sessionManager } = useRuntime();
  const { api } = useAccount();
  const recorder = useRecorder();
  return async () => {
    revokeToken(api).catch((error) => console.warn('The server did not revoke the token', error));
    await sessionManager.endSession();
    await recorder.suspendWorkout().catch(console.warn);
    // The recorder outlives the session, and offers a restored workout at the next sign-in.
    await recorder.restoreWorkout();
  };
}

/** Deletes the account on the server, and only then its records on this phone. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { sessionManager } = useRuntime();
  const account = useAccount();
  const discardRecording = useDiscardRecording();
  return useMutation({
    async mutationFn() {
      await deleteUser(account.api);
      await Promise.all([
        discardRecording(),
        deleteAllStoredPhotos(account),
        account.storage.deletePermanently(),
      ]).catch((error) => console.warn('Some local records were not deleted', error));
      await sessionManager.endSession();
    },
  });
}
