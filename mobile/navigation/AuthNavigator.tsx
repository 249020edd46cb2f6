import type { ReactNode } from 'react';

import { CodeScreen } from '@/pages/auth/CodeScreen';
import { EmailScreen, type CodePurpose } from '@/pages/auth/EmailScreen';
import { SignInScreen } from '@/pages/auth/SignInScreen';
import { WelcomeScreen } from '@/pages/auth/WelcomeScreen';

import { Stack } from './stack';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: { expiredEmail: string | null };
  Email: { purpose: CodePurpose; email: string };
  Code: { purpose: CodePurpose; email: string };
};

/** `expiredEmail` is the address of the session that the server ended, if any. */
export function AuthNavigator({ expiredEmail }: { expiredEmail: string | null }): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={expiredEmail ? 'SignIn' : 'Welcome'}
      screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} initialParams={{ expiredEmail }} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
