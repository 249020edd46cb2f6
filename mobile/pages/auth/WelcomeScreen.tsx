import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/Logo';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { DARK_COLORS } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/stack';

const BENEFITS = [
  { icon: 'pulse', color: 'zone4', text: 'See how hard your body is working, from 0 to 100' },
  { icon: 'stats-chart', color: 'zone2', text: 'Get a report and one useful tip every Monday' },
  { icon: 'people', color: 'zone1', text: 'Keep up with friends at any level of fitness' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={[DARK_COLORS.background, DARK_COLORS.heroEnd]}
      style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView contentContainerClassName="grow justify-evenly gap-4 px-8">
        <View className="items-center">
          <Logo size={136} isOnDark />
          <Text role="heading" variant="hero" color="white">
            Exerta
          </Text>
          <Text variant="section" weight="medium" color="heroAccent">
            Know your effort.
          </Text>
        </View>
        <View className="gap-4">
          {BENEFITS.map(({ icon, color, text }) => (
            <View key={icon} className="flex-row items-center gap-4">
              <IconTile icon={icon} color={color} />
              <Text color="white" weight="medium" className="flex-1">
                {text}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <View className="gap-2 px-5 py-3">
        <Button
          label="Create account"
          onPress={() => navigation.navigate('Email', { purpose: 'signUp', email: '' })}
        />
        <Button
          variant="hero"
          label="Sign in"
          onPress={() => navigation.navigate('SignIn', { expiredEmail: null })}
        />
      </View>
    </LinearGradient>
  );
}
