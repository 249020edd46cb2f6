import { formatNumber } from '@exerta/domain/format';
import { countCharacters } from '@exerta/domain/schemas/common';
import { MAX_POST_LENGTH } from '@exerta/domain/schemas/post';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/components/ui/Toast';
import { usePublishDraft } from '@/hooks/usePostMutations';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/stack';
import { useOpenTab } from '@/navigation/useOpenTab';
import { isDraftEmpty } from '@/store/postDraft';
import { validateDraft } from '@/store/publishDraft';

import { DraftPhotos } from './DraftPhotos';
import { DraftWorkout } from './DraftWorkout';
import { IncomingAttachment } from './IncomingAttachment';
import { useDraftEditor } from './useDraftEditor';

export function ComposerScreen(screenProps: ScreenProps<'Composer'>): ReactNode {
  const user = useUser();
  const openTab = useOpenTab();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();
  const { mutate: publishDraft, isPending } = usePublishDraft();
  const editor = useDraftEditor();
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const { draft, editDraft } = editor;
  const characterCount = countCharacters(draft.text.trim());
  const isTooLong = characterCount > MAX_POST_LENGTH;
  const errorMessage = validateDraft(draft) ?? undefined;

  function submitDraft(): void {
    setHasFailedValidation(errorMessage !== undefined);
    if (errorMessage !== undefined) return;
    publishDraft(undefined, {
      onSuccess: () => openTab({ screen: 'Community', params: { section: 'feed' } }),
      onError: showError,
    });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: 'Discard this draft?',
      message: 'Its text and attachments will be cleared.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) editor.discardDraft();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="New post"
          action={
            !isDraftEmpty(draft) &&
            !editor.isAddingPhotos && (
              <IconButton icon="trash-outline" label="Discard draft" onPress={confirmDiscard} />
            )
          }
        />
      }
      footer={
        <Button
          label="Post"
          isLoading={isPending}
          isDisabled={editor.isAddingPhotos}
          onPress={submitDraft}
        />
      }>
      <ScrollContent>
        <IncomingAttachment editor={editor} {...screenProps} />
        <View className="flex-row items-center gap-3">
          <Avatar user={user} size={44} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={1}>
              {user.displayName}
            </Text>
            <Text variant="label" color="muted">
              Visible to your followers
            </Text>
          </View>
          <Text
            variant="compactLabel"
            color={isTooLong ? 'error' : 'muted'}
            isTabular>{`${formatNumber(characterCount)} / ${formatNumber(MAX_POST_LENGTH)}`}</Text>
        </View>
        <TextField
          label="Post text"
          isLabelHidden
          multiline
          placeholder={draft.isQuestion ? 'What would you like to ask?' : 'How’s training going?'}
          value={draft.text}
          onChangeText={(text) => editDraft({ text })}
          errorMessage={hasFailedValidation || isTooLong ? errorMessage : undefined}
        />
        <Card>
          <View className="gap-4">
            <DraftWorkout editor={editor} />
            <DraftPhotos editor={editor} />
            <SwitchRow
              icon="help-circle"
              iconColor="violetText"
              title="Ask a question"
              subtitle="Stands out in the feed"
              value={draft.isQuestion}
              onChange={(isQuestion) => editDraft({ isQuestion })}
            />
          </View>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
