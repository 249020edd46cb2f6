import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CommunityScreen, type CommunitySection } from '@/pages/community/CommunityScreen';
import { HistoryScreen } from '@/pages/history/HistoryScreen';
import { HomeScreen } from '@/pages/home/HomeScreen';
import { InsightsScreen } from '@/pages/insights/InsightsScreen';

import { TabBar } from './TabBar';

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Insights: undefined;
  Community: { section: CommunitySection };
};

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen
        name="Community"
        component={CommunityScreen}
        initialParams={{ section: 'feed' }}
      />
    </Tabs.Navigator>
  );
}
