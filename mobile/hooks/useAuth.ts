import type { CodeVerification, PasswordSignIn } from '@exerta/domain/schemas/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestCode, verifyCode, verifyPassword } from '@/api/auth';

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
