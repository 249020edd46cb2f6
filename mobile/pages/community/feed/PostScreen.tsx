import type { Comment } from '@exerta/domain/schemas/comment';
import type { Post } from '@exerta/domain/schemas/post';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { buildSinglePageState } from '@/hooks/queryState';
import { useComments, usePost } from '@/hooks/usePosts';
import type { ScreenProps } from '@/navigation/stack';

import { CommentForm } from './CommentForm';
import { CommentRow } from './CommentRow';
import { PostCard } from './PostCard';
import { CardList } from '../CardList';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactNode {
  const query = usePost(route.params.postId);
  const listRef = useRef<FlashListRef<Comment>>(null);
  return (
    <Screen
      header={<ScreenHeader title={query.data?.kind === 'question' ? 'Question' : 'Post'} />}
      footer={
        query.data && (
          <CommentForm post={query.data} onSent={() => listRef.current?.scrollToEnd()} />
        )
      }>
      {query.data ? (
        <PostThread post={query.data} refetchPost={query.refetch} listRef={listRef} />
      ) : (
        <View className="px-5">
          <QueryContent query={query} skeletonHeights={[220, 88, 88]}>
            {() => (
              <EmptyState
                icon="eye-off-outline"
                title="This post isn’t available"
                message="It was deleted, or you no longer follow its author."
              />
            )}
          </QueryContent>
        </View>
      )}
    </Screen>
  );
}

interface PostThreadProps {
  post: Post;
  refetchPost: () => Promise<unknown>;
  listRef: Ref<FlashListRef<Comment>>;
}

function PostThread({ post, refetchPost, listRef }: PostThreadProps): ReactNode {
  const navigation = useNavigation();
  const comments = buildSinglePageState(useComments(post.id));
  const isQuestion = post.kind === 'question';
  return (
    <CardList
      ref={listRef}
      list={{ ...comments, refetch: () => Promise.all([refetchPost(), comments.refetch()]) }}
      header={
        <View className="gap-2 pb-2">
          <PostCard post={post} onDeleted={() => navigation.goBack()} />
          <SectionHeader title={isQuestion ? 'Answers' : 'Comments'} />
        </View>
      }
      getKey={(comment) => comment.id}
      renderRow={(comment) => <CommentRow comment={comment} post={post} />}
      emptyState={
        <Text color="muted">
          {isQuestion
            ? 'No answers yet. Share what works for you.'
            : 'No comments yet. A few kind words go a long way.'}
        </Text>
      }
    />
  );
}
