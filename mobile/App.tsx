import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from './components/ui/Toast';
import { RuntimeContext } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { createRuntime } from './store/runtime';

const FONTS = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

/** Starts the app's runtime on `services`, and returns its root component. */
export function createApp(services: Services): ComponentType {
  const runtime = createRuntime(services);
  void SplashScreen.preventAutoHideAsync();

  return function App(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    if (!areFontsLoaded && !fontError) return null;
    return (
      <RuntimeContext value={runtime}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ToastProvider>
                <StatusBar style="auto" />
                <RootNavigator onReady={SplashScreen.hide} />
              </ToastProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </RuntimeContext>
    );
  };
}
