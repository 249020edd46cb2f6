import { commentTextSchema } from '@exerta/domain/schemas/comment';
import type { Post } from '@exerta/domain/schemas/post';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useCreateComment } from '@/hooks/usePostMutations';

export function CommentForm({ post, onSent }: { post: Post; onSent: () => void }): ReactNode {
  const { showError } = useToast();
  const { mutate: createComment, isPending } = useCreateComment(post);
  const [commentId, setCommentId] = useState(randomUUID);
  const [text, setText] = useState('');
  const result = commentTextSchema.safeParse(text);
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  function sendComment(): void {
    if (!result.success) return;
    createComment(
      { id: commentId, text: result.data },
      {
        onSuccess() {
          setCommentId(randomUUID());
          setText('');
          Keyboard.dismiss();
          onSent();
        },
        onError: showError,
      },
    );
  }

  return (
    <View className="flex-row items-start gap-2">
      <TextField
        label="Comment"
        isLabelHidden
        multiline
        isCompact
        placeholder={post.kind === 'question' ? 'Write an answer' : 'Write a comment'}
        value={text}
        onChangeText={setText}
        errorMessage={hasText ? result.error?.issues[0]?.message : undefined}
        className="flex-1"
      />
      <IconButton
        variant="primary"
        icon="arrow-up"
        label="Send"
        isDisabled={!result.success || isPending}
        onPress={sendComment}
        className="mt-1"
      />
    </View>
  );
}
