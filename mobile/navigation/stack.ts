import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AuthParamList } from './AuthNavigator';
import type { ChallengeParamList } from './screens/challengeScreens';
import type { FeedParamList } from './screens/feedScreens';
import type { InsightParamList } from './screens/insightScreens';
import type { PeopleParamList } from './screens/peopleScreens';
import type { PlanParamList } from './screens/planScreens';
import type { ProfileParamList } from './screens/profileScreens';
import type { RecordingParamList } from './screens/recordingScreens';
import type { WorkoutParamList } from './screens/workoutScreens';
import type { TabParamList } from './TabNavigator';

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProfileSetup: undefined;
  Sync: undefined;
} & AuthParamList &
  RecordingParamList &
  WorkoutParamList &
  InsightParamList &
  FeedParamList &
  PeopleParamList &
  ChallengeParamList &
  PlanParamList &
  ProfileParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}

export const Stack = createNativeStackNavigator<StackParamList>();

export const navigationRef = createNavigationContainerRef<StackParamList>();
