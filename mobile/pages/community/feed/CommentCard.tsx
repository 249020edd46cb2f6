import type { Comment } from '@exerta/domain/schemas/comment';
import type { Post } from '@exerta/domain/schemas/post';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SyncTag } from '@/components/SyncTag';
import { Text } from '@/components/ui/Text';
import { useDeleteComment } from '@/hooks/usePostMutations';

import { AuthorLink } from './AuthorLink';
import { ContentMenu } from './ContentMenu';
import { SyncFailureBanner } from './SyncFailureBanner';

export function CommentCard({ comment, post }: { comment: Comment; post: Post }): ReactNode {
  const { mutateAsync: deleteComment } = useDeleteComment(comment, post);
  return (
    <View className="gap-1 rounded-card bg-card px-[18px] pb-3.5 pt-2.5">
      <View className="flex-row items-center">
        <AuthorLink content={comment} avatarSize={32} />
        <SyncTag size="small" entityId={comment.id} />
        <ContentMenu
          author={comment.author}
          postId={post.id}
          commentId={comment.id}
          onDelete={deleteComment}
        />
      </View>
      <SyncFailureBanner entityId={comment.id} />
      <Text selectable className="ml-[42px]">
        {comment.text}
      </Text>
    </View>
  );
}
