import { focusManager } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccount } from './useAccount';
import { useIsOnline, useRuntime } from './useRuntime';
import { useSignedInUser, useUpdateUser } from './useUser';

/** Keeps the signed-in account and the server in step while the app is open. */
export function useAccountSync(): void {
  const { services, sessionManager } = useRuntime();
  const { outbox, queryClient } = useAccount();
  const { mutate: updateUser } = useUpdateUser();
  const user = useSignedInUser();
  const isOnline = useIsOnline();
  const [{ timeZone }] = useCalendars();

  useEffect(() => {
    void sessionManager.saveUser(user);
  }, [sessionManager, user]);

  useEffect(() => {
    if (isOnline && timeZone && timeZone !== user.timeZone) updateUser({ timeZone });
  }, [isOnline, timeZone, updateUser, user.timeZone]);

  useEffect(() => {
    if (isOnline) void outbox.flush();
  }, [isOnline, outbox]);

  useEffect(
    () =>
      services.network.watchConnection((isConnected) => {
        if (isConnected) void queryClient.invalidateQueries({}, { cancelRefetch: false });
      }),
    [queryClient, services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') void outbox.flush();
    });
    return () => subscription.remove();
  }, [outbox]);
}
