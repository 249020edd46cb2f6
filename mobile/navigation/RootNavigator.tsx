import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmationProvider } from '@/components/ui/ConfirmDialog';
import { AccountContext } from '@/hooks/useAccount';
import { useRuntime } from '@/hooks/useRuntime';
import { useThemeColors } from '@/hooks/useThemeColors';
import { createQueryClient } from '@/store/queryCache';

import { AccountNavigator } from './AccountNavigator';
import { AuthNavigator } from './AuthNavigator';
import { navigationRef } from './stack';

/** Selects the navigator from the session. Each session mounts a new tree, so no state carries over. */
export function RootNavigator({ onReady }: { onReady: () => void }): ReactNode {
  const { background } = useThemeColors();
  const session = useStore(useRuntime().sessionManager.store);
  const [anonymousQueryClient] = useState(createQueryClient);
  if (session.status === 'loading') return null;

  const isSignedIn = session.status === 'signedIn';
  return (
    <AccountContext
      key={isSignedIn ? session.account.userId : session.expiredEmail}
      value={isSignedIn ? session.account : null}>
      <QueryClientProvider client={isSignedIn ? session.account.queryClient : anonymousQueryClient}>
        <NavigationContainer
          ref={navigationRef}
          theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
          onReady={onReady}>
          <ConfirmationProvider>
            <BottomSheetModalProvider>
              {isSignedIn ? (
                <AccountNavigator />
              ) : (
                <AuthNavigator expiredEmail={session.expiredEmail} />
              )}
            </BottomSheetModalProvider>
          </ConfirmationProvider>
        </NavigationContainer>
      </QueryClientProvider>
    </AccountContext>
  );
}
