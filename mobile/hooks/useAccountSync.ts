import { focusManager } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { USER_KEY } from '@/api/account';
import { FAILED_QUERY_REFETCH_MS } from '@/store/queryCache';

import { useAccount } from './useAccount';
import { useIsOnline, useRuntime } from './useRuntime';
import { useSignedInUser, useUpdateUser } from './useUser';

/** Synchronizes the signed-in account with the server while the app is open. */
export function useAccountSync(): void {
  useUserSync();
  useReconnectSync();
  useForegroundSync();
}

/** Stores the user for an offline launch, and sends the phone's time zone to the server. */
function useUserSync(): void {
  const { sessionManager } = useRuntime();
  const { mutate: updateUser } = useUpdateUser();
  const user = useSignedInUser();
  const isOnline = useIsOnline();
  const [{ timeZone }] = useCalendars();

  useEffect(() => {
    sessionManager.saveUser(user).catch(console.warn);
  }, [sessionManager, user]);

  useEffect(() => {
    if (isOnline && timeZone && timeZone !== user.timeZone) updateUser({ timeZone });
  }, [isOnline, timeZone, updateUser, user.timeZone]);
}

function useReconnectSync(): void {
  const { outbox, queryClient } = useAccount();
  const { connectivityStore } = useRuntime();
  const isConnected = useStore(connectivityStore, (state) => state.isConnected);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isConnected) void queryClient.invalidateQueries({}, { cancelRefetch: false });
  }, [isConnected, queryClient]);

  useEffect(() => {
    if (isOnline) void outbox.flush();
  }, [isOnline, outbox]);

  // Only a response ends the offline state, and the request that began it may never be repeated.
  useEffect(() => {
    if (isOnline) return;
    const timer = setInterval(
      () => void queryClient.refetchQueries({ queryKey: USER_KEY }, { cancelRefetch: false }),
      FAILED_QUERY_REFETCH_MS,
    );
    return () => clearInterval(timer);
  }, [isOnline, queryClient]);
}

function useForegroundSync(): void {
  const { outbox } = useAccount();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') void outbox.flush();
    });
    return () => subscription.remove();
  }, [outbox]);
}
