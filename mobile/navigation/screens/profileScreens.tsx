import { ProfileScreen } from '@/pages/profile/ProfileScreen';
import { AudioPromptsScreen } from '@/pages/profile/settings/AudioPromptsScreen';
import { DeleteAccountScreen } from '@/pages/profile/settings/DeleteAccountScreen';
import { EditProfileScreen } from '@/pages/profile/settings/EditProfileScreen';
import { PasswordScreen } from '@/pages/profile/settings/PasswordScreen';
import { SettingsScreen } from '@/pages/profile/settings/SettingsScreen';
import { StrideScreen } from '@/pages/profile/settings/StrideScreen';

import { Stack } from '../stack';

export type ProfileParamList = {
  Profile: undefined;
  Settings: undefined;
  EditProfile: undefined;
  AudioPrompts: undefined;
  Stride: undefined;
  Password: undefined;
  DeleteAccount: undefined;
};

export const PROFILE_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="AudioPrompts" component={AudioPromptsScreen} />
    <Stack.Screen name="Stride" component={StrideScreen} />
    <Stack.Screen name="Password" component={PasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
