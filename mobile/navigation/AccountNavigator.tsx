import { isOnboarded } from '@exerta/domain/schemas/account';
import type { ReactNode } from 'react';

import { useAccountSync } from '@/hooks/useAccountSync';
import { useSignedInUser } from '@/hooks/useUser';
import { BadgeCelebration } from '@/pages/badges/BadgeCelebration';
import { PushNotifications } from '@/pages/notifications/PushNotifications';
import { ProfileSetupScreen } from '@/pages/profile/setup/ProfileSetupScreen';
import { RecoveryPrompt } from '@/pages/recording/RecoveryPrompt';
import { SyncScreen } from '@/pages/sync/SyncScreen';
import { useSyncFailureToasts } from '@/pages/sync/useSyncFailureToasts';

import { CHALLENGE_SCREENS } from './screens/challengeScreens';
import { FEED_SCREENS } from './screens/feedScreens';
import { INSIGHT_SCREENS } from './screens/insightScreens';
import { PEOPLE_SCREENS } from './screens/peopleScreens';
import { PLAN_SCREENS } from './screens/planScreens';
import { PROFILE_SCREENS } from './screens/profileScreens';
import { RECORDING_SCREENS } from './screens/recordingScreens';
import { WORKOUT_SCREENS } from './screens/workoutScreens';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function AccountNavigator(): ReactNode {
  const user = useSignedInUser();
  useAccountSync();
  useSyncFailureToasts();

  if (!isOnboarded(user)) {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </Stack.Navigator>
    );
  }
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        {RECORDING_SCREENS}
        {WORKOUT_SCREENS}
        {INSIGHT_SCREENS}
        {FEED_SCREENS}
        {PEOPLE_SCREENS}
        {CHALLENGE_SCREENS}
        {PLAN_SCREENS}
        {PROFILE_SCREENS}
      </Stack.Navigator>
      <RecoveryPrompt />
      <PushNotifications />
      <BadgeCelebration />
    </>
  );
}
