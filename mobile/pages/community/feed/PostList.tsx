import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { PagedList } from '@/components/ui/PagedList';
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
  return (
    <PagedList
      list={usePostList(authorId)}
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
