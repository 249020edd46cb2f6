import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabParamList } from './TabNavigator';

/** Returns a function that closes any pushed screens and shows a tab. */
export function useOpenTab(): (tab: NavigatorScreenParams<TabParamList>) => void {
  const navigation = useNavigation();
  return useCallback((tab) => navigation.navigate('Tabs', tab, { pop: true }), [navigation]);
}
