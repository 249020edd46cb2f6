import { ProfileScreen } from '@/pages/profile/ProfileScreen';
import { SettingsScreen } from '@/pages/profile/settings/SettingsScreen';

import { Stack } from '../stack';

export type ProfileParamList = {
  Profile: undefined;
  Settings: undefined;
};

export const PROFILE_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </Stack.Group>
);
