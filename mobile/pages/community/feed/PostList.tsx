import type { Post } from '@exerta/domain/schemas/post';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';

import { PagedList } from '@/components/ui/PagedList';
import { useAccount } from '@/hooks/useAccount';
import { usePostList } from '@/hooks/usePosts';

import { PostCard } from './PostCard';

interface PostListProps {
  /** Lists one person's posts instead of the feed. */
  authorId?: string;
  /** Scrolls with the posts. */
  header?: ReactElement;
  refetchHeader?: () => Promise<unknown>;
  emptyState: ReactNode;
}

export function PostList({
  authorId,
  header,
  refetchHeader,
  emptyState,
}: PostListProps): ReactNode {
  const navigation = useNavigation();
  const list = usePostList(authorId);
  const listRef = useRef<FlashListRef<Post>>(null);
  const { userId } = useAccount();
  const firstPost = list.data?.[0];
  const shownPostIdRef = useRef(firstPost?.id);

  // Shows the post that the user has just written. A list under the composer cannot scroll yet.
  useFocusEffect(
    useCallback(() => {
      if (firstPost?.userId === userId && firstPost.id !== shownPostIdRef.current) {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
      }
      shownPostIdRef.current = firstPost?.id;
    }, [firstPost, userId]),
  );

  return (
    <PagedList
      ref={listRef}
      list={{ ...list, refetch: () => Promise.all([refetchHeader?.(), list.refetch()]) }}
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
