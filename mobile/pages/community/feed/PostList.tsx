import type { Post } from '@exerta/domain/schemas/post';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';

import { PagedList } from '@/components/ui/PagedList';
import { useOutboxItems } from '@/hooks/useOutbox';
import { usePostList } from '@/hooks/usePosts';

import { PostCard } from './PostCard';

interface PostListProps {
  /** Lists one person's posts instead of the feed. */
  authorId?: string;
  /** Scrolls with the posts. */
  header?: ReactElement;
  emptyState: ReactNode;
}

export function PostList({ authorId, header, emptyState }: PostListProps): ReactNode {
  const navigation = useNavigation();
  const list = usePostList(authorId);
  const listRef = useRef<FlashListRef<Post>>(null);
  const unsentPostId = useOutboxItems().find(
    (item) => item.entityId === list.data?.[0]?.id,
  )?.entityId;

  // Shows the post that the user has just written.
  useEffect(() => {
    if (unsentPostId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [unsentPostId]);

  return (
    <PagedList
      ref={listRef}
      list={list}
      ListHeaderComponent={header}
      keyExtractor={(post) => post.id}
      getItemType={(post) => post.kind}
      renderItem={({ item }) => (
        <PostCard post={item} onOpen={() => navigation.navigate('Post', { postId: item.id })} />
      )}
      skeletonHeight={220}
      emptyState={emptyState}
    />
  );
}
