import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';

interface SettingsFormProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (output: Output) => Promise<unknown>;
  successMessage: string;
}

/** A screen with a Save button. It closes after a save, and asks before discarding changes. */
export function SettingsForm<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  successMessage,
  children,
}: PropsWithChildren<SettingsFormProps<Values, Output>>): ReactNode {
  const navigation = useNavigation();
  const { showSuccess, showError } = useToast();
  const disableGuard = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const { mutate, isPending } = useMutation({
    mutationFn: (output: Output) => onSave(output),
    onSuccess: () => showSuccess(successMessage),
    onError: showError,
  });
  const submitForm = form.handleSubmit((output) => mutate(output, { onSuccess: closeScreen }));

  function closeScreen(): void {
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      hasSyncBanner={false}
      footer={<Button label="Save" isLoading={isPending} onPress={submitForm} />}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
