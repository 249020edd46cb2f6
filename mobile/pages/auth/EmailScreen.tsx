import { codeRequestSchema } from '@exerta/domain/schemas/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { getStatusCode } from '@/api/errors';
import { LegalLinks } from '@/components/LegalLinks';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { useRequestCode } from '@/hooks/useAuth';
import type { ScreenProps } from '@/navigation/stack';

import { AuthLayout } from './AuthLayout';
import { EMAIL_FIELD } from './fieldProps';
import { SignUpStepsCard } from './SignUpStepsCard';

const TITLES = {
  signUp: 'Create your account',
  signIn: 'Sign in with a code',
  resetPassword: 'Reset your password',
};

export type CodePurpose = keyof typeof TITLES;

export function EmailScreen({ navigation, route }: ScreenProps<'Email'>): ReactNode {
  const { purpose } = route.params;
  const codeRequest = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const submitForm = handleSubmit(({ email }) => {
    if (!codeRequest.isPending)
      codeRequest.mutate(email, { onSuccess: () => openCodeScreen(email) });
  });

  function openCodeScreen(email: string): void {
    navigation.navigate('Code', { purpose, email });
  }

  return (
    <AuthLayout
      icon="mail"
      title={TITLES[purpose]}
      message="We’ll email you a 6-digit code to confirm it’s you."
      submitButton={
        <Button label="Send code" isLoading={codeRequest.isPending} onPress={submitForm} />
      }>
      <FormTextField
        {...EMAIL_FIELD}
        control={control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={codeRequest.error} />
      {getStatusCode(codeRequest.error) === 429 && (
        <Button
          variant="secondary"
          label="Enter my latest code"
          onPress={handleSubmit(({ email }) => openCodeScreen(email))}
        />
      )}
      <LegalLinks introduction="By continuing you agree to these:" />
      {purpose === 'signUp' && <SignUpStepsCard />}
    </AuthLayout>
  );
}
