import { ComposerScreen } from '@/pages/community/composer/ComposerScreen';

import { Stack } from '../stack';

export type FeedParamList = {
  Composer: { workoutId?: string; imageUri?: string } | undefined;
};

export const FEED_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Composer" component={ComposerScreen} />
  </Stack.Group>
);
