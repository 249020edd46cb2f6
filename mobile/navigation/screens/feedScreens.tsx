import { ComposerScreen } from '@/pages/community/composer/ComposerScreen';
import { PhotoViewerScreen } from '@/pages/community/feed/PhotoViewerScreen';
import { PostScreen } from '@/pages/community/feed/PostScreen';

import { Stack } from '../stack';

export type FeedParamList = {
  Composer: { workoutId?: string; imageUri?: string } | undefined;
  Post: { postId: string };
  PhotoViewer: { photoUrls: string[]; initialIndex: number };
};

export const FEED_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Composer" component={ComposerScreen} />
    <Stack.Screen name="Post" component={PostScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade' }}
    />
  </Stack.Group>
);
