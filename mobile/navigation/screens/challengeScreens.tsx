import { BadgesScreen } from '@/pages/badges/BadgesScreen';
import { ChallengeScreen } from '@/pages/challenges/ChallengeScreen';
import { NewChallengeScreen } from '@/pages/challenges/NewChallengeScreen';

import { Stack } from '../stack';

export type ChallengeParamList = {
  Challenge: { challengeId: string };
  NewChallenge: undefined;
  Badges: undefined;
};

export const CHALLENGE_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Challenge" component={ChallengeScreen} />
    <Stack.Screen name="NewChallenge" component={NewChallengeScreen} />
    <Stack.Screen name="Badges" component={BadgesScreen} />
  </Stack.Group>
);
