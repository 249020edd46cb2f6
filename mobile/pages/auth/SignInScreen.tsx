import { passwordSignInSchema } from '@exerta/domain/schemas/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { usePasswordSignIn } from '@/hooks/useAuth';
import type { ScreenProps } from '@/navigation/stack';

import { AuthLayout } from './AuthLayout';
import type { CodePurpose } from './EmailScreen';
import { EMAIL_FIELD, PASSWORD_FIELD } from './fieldProps';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const { expiredEmail } = route.params;
  const signIn = usePasswordSignIn();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(passwordSignInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const submitForm = handleSubmit((values) => {
    if (!signIn.isPending) signIn.mutate(values);
  });

  function openEmailScreen(purpose: CodePurpose): void {
    navigation.navigate('Email', { purpose, email: getValues('email') });
  }

  return (
    <AuthLayout
      icon="log-in"
      title="Welcome back"
      message={
        expiredEmail
          ? 'You were signed out. Your workouts are safe, and will sync once you sign in again.'
          : 'Sign in with your password, or get a code by email.'
      }
      submitButton={<Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />}>
      <FormTextField
        {...EMAIL_FIELD}
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_FIELD}
        control={control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={signIn.error} />
      <Button
        variant="link"
        size="small"
        label="Forgot password?"
        onPress={() => openEmailScreen('resetPassword')}
        className="-mr-4 self-end"
      />
      <Button
        variant="secondary"
        icon="mail-outline"
        label="Email me a code instead"
        onPress={() => openEmailScreen('signIn')}
      />
    </AuthLayout>
  );
}
