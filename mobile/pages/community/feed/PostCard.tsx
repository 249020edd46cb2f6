import type { Post } from '@exerta/domain/schemas/post';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SyncTag } from '@/components/SyncTag';
import { useAccount } from '@/hooks/useAccount';
import { useSyncStatus } from '@/hooks/useOutbox';
import { enqueuePostDelete } from '@/store/outbox/postMutations';

import { AuthorLink } from './AuthorLink';
import { ContentMenu } from './ContentMenu';
import { PhotoGrid } from './PhotoGrid';
import { PostActions } from './PostActions';
import { PostText } from './PostText';
import { SyncFailureBanner } from './SyncFailureBanner';
import { WorkoutPanel } from './WorkoutPanel';

interface PostCardProps {
  post: Post;
  /** Opens the post with its comments. Without it, the card shows the whole text. */
  onOpen?: () => void;
  onDeleted?: () => void;
}

export function PostCard({ post, onOpen, onDeleted }: PostCardProps): ReactNode {
  const isPublished = useSyncStatus(post.id) === 'synced';
  const account = useAccount();
  return (
    <View role="article" className="gap-2.5 rounded-card bg-card px-[18px] py-4">
      <View className="flex-row items-center">
        <AuthorLink content={post} timePrefix={post.kind === 'question' ? 'Asked · ' : ''} />
        <SyncTag entityId={post.id} />
        <ContentMenu
          key={post.id}
          author={post.author}
          postId={post.id}
          commentId={null}
          onDelete={() => enqueuePostDelete(account, post.id).then(onDeleted)}
        />
      </View>
      <SyncFailureBanner entityId={post.id} />
      {post.text !== '' && <PostText post={post} onOpen={isPublished ? onOpen : undefined} />}
      {post.photoUrls.length > 0 && <PhotoGrid post={post} />}
      {post.workout && (
        <WorkoutPanel workout={post.workout} routeShape={post.routeShape} author={post.author} />
      )}
      {isPublished && <PostActions post={post} onOpenComments={onOpen} />}
    </View>
  );
}
