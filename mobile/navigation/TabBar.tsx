import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW } from '@/constants/theme';
import { MinimizedWorkoutBar } from '@/pages/recording/MinimizedWorkoutBar';

import { QuickActionsButton } from './QuickActionsButton';

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'History', icon: 'time' },
  { name: 'Insights', icon: 'stats-chart' },
  { name: 'Community', icon: 'people' },
] as const;

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

/** Floats above the content and reports its height, which `useScrollProps` keeps clear. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const selectedName = state.routeNames[state.index];
  return (
    <View
      className="absolute inset-x-0 bottom-0 gap-3 px-5"
      style={[styles.container, { paddingBottom: insets.bottom + 8 }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}>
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
