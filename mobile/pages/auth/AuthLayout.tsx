import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/Logo';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';

interface AuthLayoutProps {
  title: string;
  message: string;
  submitButton: ReactNode;
}

export function AuthLayout({
  title,
  message,
  submitButton,
  children,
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
        <View className="mb-2 mt-2 gap-1">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}
