import { formatCount, formatNumber } from '@exerta/domain/format';
import type { Post } from '@exerta/domain/schemas/post';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SyncTag } from '@/components/SyncTag';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useRuntime';
import { enqueueLike, getLikeEntityId } from '@/store/outbox/postMutations';

const ACTION_CLASSES = 'min-h-11 min-w-11 flex-row items-center gap-1.5 pr-3';

interface PostActionsProps {
  post: Post;
  /** Undefined where the comments are already on screen. */
  onOpenComments?: () => void;
}

export function PostActions({ post, onOpenComments }: PostActionsProps): ReactNode {
  const { showError } = useToast();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { isLiked, likeCount, commentCount } = post;
  const isQuestion = post.kind === 'question';
  const commentsLabel = formatCount(commentCount, isQuestion ? 'answer' : 'comment');

  function toggleLike(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    enqueueLike(account, post, !isLiked).catch(showError);
  }

  return (
    <View className="-my-2 flex-row flex-wrap items-center gap-x-2">
      <Pressable
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        onPress={toggleLike}
        className={ACTION_CLASSES}>
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          size={24}
          color={isLiked ? 'zone5' : 'text'}
        />
        <Text weight="semibold" isTabular>
          {formatNumber(likeCount)}
        </Text>
      </Pressable>
      <Pressable
        aria-label={commentsLabel}
        disabled={!onOpenComments}
        onPress={() => onOpenComments?.()}
        className={`mr-auto ${ACTION_CLASSES}`}>
        <Icon name="chatbubble-outline" size={22} />
        <Text weight="semibold">{isQuestion ? commentsLabel : formatNumber(commentCount)}</Text>
      </Pressable>
      {/* Online, a like is sent so quickly that the tag would only flicker. */}
      {!isOnline && <SyncTag size="small" entityId={getLikeEntityId(post.id)} />}
    </View>
  );
}
