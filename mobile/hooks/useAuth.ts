import type { User } from '@exerta/domain/schemas/account';
import type { CodeVerification, PasswordSignIn } from '@exerta/domain/schemas/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestCode, verifyCode, verifyPassword } from '@/api/auth';

import { useAccount } from './useAccount';
import { useRecorder } from './useRecorder';
import { useRuntime } from './useRuntime';

/** Sign-ins run one at a time, even when the user has left the screen of the first. */
const SIGN_IN_SCOPE = { id: 'signIn' };

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { anonymousApi } = useRuntime();
  return useMutation({ mutationFn: (email) => requestCode(anonymousApi, email) });
}

export function useCodeSignIn(
  onSuccess: (user: User) => void,
): UseMutationResult<User, Error, CodeVerification> {
  const { anonymousApi, sessionManager } = useRuntime();
  return useMutation({
    scope: SIGN_IN_SCOPE,
    async mutationFn(body) {
      const session = await verifyCode(anonymousApi, body);
      await sessionManager.startSession(session);
      return session.user;
    },
    onSuccess,
  });
}

export function usePasswordSignIn(): UseMutationResult<void, Error, PasswordSignIn> {
  const { anonymousApi, sessionManager } = useRuntime();
  return useMutation({
    scope: SIGN_IN_SCOPE,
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

/** Returns a function that signs out, also offline, and stores a workout in progress. */
export function useSignOut(): () => Promise<void> {
  const { sessionManager } = useRuntime();
  const recorder = useRecorder();
  return async () => {
    await sessionManager.signOut();
    await recorder.suspendWorkout().catch(console.warn);
    // The recorder outlives the session, and offers a restored workout at the next sign-in.
    await recorder.restoreWorkout();
  };
}
