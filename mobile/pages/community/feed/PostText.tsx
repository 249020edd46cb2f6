import type { Post } from '@exerta/domain/schemas/post';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';

const PREVIEW_LINE_COUNT = 8;

/** With `onOpen`, shows the start of the text as a button. */
export function PostText({ post, onOpen }: { post: Post; onOpen?: () => void }): ReactNode {
  const textProps = onOpen ? { numberOfLines: PREVIEW_LINE_COUNT } : { selectable: true };
  const content =
    post.kind === 'question' ? (
      <View className="flex-row gap-2.5 rounded-2xl bg-violet/20 p-3.5">
        <Icon name="help-circle" size={22} color="violetText" />
        <Text variant="heading" className="flex-1" {...textProps}>
          {post.text}
        </Text>
      </View>
    ) : (
      <Text variant={post.kind === 'status' ? 'heading' : 'body'} weight="regular" {...textProps}>
        {post.text}
      </Text>
    );
  return onOpen ? <Pressable onPress={() => onOpen()}>{content}</Pressable> : content;
}
