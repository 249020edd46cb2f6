import type { Comment } from '@exerta/domain/schemas/comment';
import type { Post } from '@exerta/domain/schemas/post';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SyncTag } from '@/components/SyncTag';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { enqueueCommentDelete } from '@/store/outbox/commentMutations';

import { AuthorLink } from './AuthorLink';
import { ContentMenu } from './ContentMenu';
import { SyncFailureBanner } from './SyncFailureBanner';

export function CommentRow({ comment, post }: { comment: Comment; post: Post }): ReactNode {
  const account = useAccount();
  return (
    <View className="px-2.5 pb-2.5 pt-1">
      <View className="flex-row items-center">
        <AuthorLink content={comment} avatarSize={32} />
        <SyncTag size="small" entityId={comment.id} />
        <ContentMenu
          key={comment.id}
          author={comment.author}
          postId={post.id}
          commentId={comment.id}
          onDelete={() => enqueueCommentDelete(account, comment, post)}
        />
      </View>
      <SyncFailureBanner entityId={comment.id} />
      <Text selectable className="ml-[42px]">
        {comment.text}
      </Text>
    </View>
  );
}
