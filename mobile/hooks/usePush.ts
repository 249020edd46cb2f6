import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PushPermission } from '@/services/notifier';

import { useAccount } from './useAccount';
import { useIsOnline, useServices } from './useRuntime';
import { useUpdateUser, useUser } from './useUser';

const PERMISSION_KEY = ['pushPermission'];

/** Returns undefined until the permission is read. It is read again on each return to the app. */
export function usePushPermission(): PushPermission | undefined {
  const { notifier } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifier.getPermission(),
    meta: { isPersisted: false },
  }).data;
}

/** Shows the system's prompt. `usePushTokenSync` sends the token that results. */
export function useRequestPushPermission(): UseMutationResult<string | null, Error, void> {
  const { services, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => services.notifier.register(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
}

/** Keeps the account's push token equal to this phone's while permission is granted. */
export function usePushTokenSync(): void {
  const { notifier } = useServices();
  const { pushToken: accountToken } = useUser();
  const { mutate: updateUser } = useUpdateUser();
  const isOnline = useIsOnline();
  const canRegister = usePushPermission() === 'granted' && isOnline;
  const [deviceToken, setDeviceToken] = useState<string | null>(null);

  useEffect(() => {
    if (canRegister) notifier.register().then(setDeviceToken, console.warn);
  }, [canRegister, notifier]);

  useEffect(() => {
    if (canRegister && deviceToken && deviceToken !== accountToken) {
      updateUser({ pushToken: deviceToken });
    }
  }, [accountToken, canRegister, deviceToken, updateUser]);
}
