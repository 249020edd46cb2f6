import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/Logo';
import { IconButton } from '@/components/ui/IconButton';
import { IntroCard, type IntroCardProps } from '@/components/ui/IntroCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

interface AuthLayoutProps extends IntroCardProps {
  submitButton: ReactNode;
}

export function AuthLayout({
  submitButton,
  children,
  ...introProps
}: PropsWithChildren<AuthLayoutProps>): ReactNode {
  const navigation = useNavigation();

  // After an expired session, Sign in is the first screen of the stack.
  function navigateBack(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Welcome' }] });
  }

  return (
    <Screen
      hasSyncBanner={false}
      header={
        <View className="flex-row items-center justify-between">
          <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
          <Logo size={44} />
        </View>
      }
      footer={submitButton}>
      <ScrollContent>
        <IntroCard {...introProps} />
        {children}
      </ScrollContent>
    </Screen>
  );
}
