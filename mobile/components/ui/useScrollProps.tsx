import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** Returns a screen's scroll padding, which clears the tab bar or home bar, and pull to refresh. */
export function useScrollProps(onRefresh?: () => Promise<unknown>): ScrollProps {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const bottomClearance = use(BottomTabBarHeightContext) ?? insets.bottom;
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: SCREEN_PADDING,
      paddingBottom: bottomClearance + SCREEN_PADDING,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.muted}
        colors={[colors.heroStart]}
      />
    ),
  };
}
