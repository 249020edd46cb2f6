import { isOnboarded } from '@exerta/domain/schemas/account';
import { newPasswordSchema, signInCodeSchema } from '@exerta/domain/schemas/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { useToast } from '@/components/ui/Toast';
import { useCodeSignIn } from '@/hooks/useAuth';
import type { ScreenProps } from '@/navigation/stack';

import { AuthLayout } from './AuthLayout';
import { CODE_FIELD, NEW_PASSWORD_FIELD } from './fieldProps';
import { ResendCodeButton } from './ResendCodeButton';

const optionalPasswordSchema = z
  .string()
  .transform((text) => text || undefined)
  .pipe(newPasswordSchema.optional());

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { purpose, email } = route.params;
  const { showSuccess } = useToast();
  const signIn = useCodeSignIn((user) => {
    if (purpose === 'signUp' && isOnboarded(user)) {
      showSuccess('You already have an account, so we signed you in.');
    }
  });
  const passwordSchema = purpose === 'resetPassword' ? newPasswordSchema : optionalPasswordSchema;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ code: signInCodeSchema, password: passwordSchema })),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = handleSubmit((values) => {
    if (!signIn.isPending) signIn.mutate({ email, ...values });
  });

  return (
    <AuthLayout
      icon="mail-open"
      title="Check your email"
      message={`We sent a code to ${email}. It works for 10 minutes.`}
      submitButton={<Button label="Continue" isLoading={signIn.isPending} onPress={submitForm} />}>
      <FormTextField
        {...CODE_FIELD}
        control={control}
        name="code"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={signIn.error} />
      {purpose === 'resetPassword' && (
        <FormTextField
          {...NEW_PASSWORD_FIELD}
          control={control}
          name="password"
          onSubmitEditing={submitForm}
        />
      )}
      {purpose === 'signUp' && (
        <FormTextField
          {...NEW_PASSWORD_FIELD}
          control={control}
          name="password"
          label="Password (optional)"
          hint="At least 8 characters. It replaces any earlier password. Leave it empty to sign in with a code each time."
          onSubmitEditing={submitForm}
        />
      )}
      <ResendCodeButton email={email} />
    </AuthLayout>
  );
}
