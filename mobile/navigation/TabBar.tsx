import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { applyOpacity, FLOATING_SHADOW } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { MinimizedWorkoutBar } from '@/pages/recording/MinimizedWorkoutBar';

import { QuickActionsButton } from './QuickActionsButton';

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'History', icon: 'time' },
  { name: 'Insights', icon: 'stats-chart' },
  { name: 'Community', icon: 'people' },
] as const;

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  fade: { position: 'absolute', top: -16, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});

/** Floats above the content and reports its height, which `useScrollProps` keeps clear. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { background } = useThemeColors();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const selectedName = state.routeNames[state.index];
  return (
    <View
      className="absolute inset-x-0 bottom-0 gap-3 px-5"
      style={[styles.container, { paddingBottom: insets.bottom + 8 }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}>
      <LinearGradient
        colors={[applyOpacity(background, 0), background]}
        locations={[0, 0.4]}
        style={styles.fade}
      />
      <MinimizedWorkoutBar />
      <View className="flex-row gap-2.5">
        <View
          role="tablist"
          className="h-16 flex-1 flex-row rounded-full border border-border bg-card px-2"
          style={FLOATING_SHADOW}>
          {TABS.map(({ name, icon }) => {
            const isSelected = name === selectedName;
            const color = isSelected ? 'primaryText' : 'muted';
            return (
              <Pressable
                key={name}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name, undefined, { merge: true })}
                className="min-w-11 grow items-center justify-center gap-0.5">
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
                <Text variant="caption" color={color} allowFontScaling={false}>
                  {name}
                </Text>
              </Pressable>
            );
          })}
        </View>
        <QuickActionsButton />
      </View>
    </View>
  );
}
