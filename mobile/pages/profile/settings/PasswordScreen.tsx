import { newPasswordSchema, signInCodeSchema } from '@exerta/domain/schemas/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useChangePassword, useRequestCode } from '@/hooks/useAuth';
import { useUser } from '@/hooks/useUser';
import { CODE_FIELD, NEW_PASSWORD_FIELD } from '@/pages/auth/fieldProps';
import { ResendCodeButton } from '@/pages/auth/ResendCodeButton';

import { SettingsForm } from './SettingsForm';

const passwordFormSchema = z.object({ code: signInCodeSchema, password: newPasswordSchema });

export function PasswordScreen(): ReactNode {
  const { email, hasPassword } = useUser();
  const codeRequest = useRequestCode();
  if (codeRequest.isSuccess) return <PasswordForm email={email} />;
  return (
    <Screen
      header={<ScreenHeader title="Password" />}
      hasSyncBanner={false}
      footer={
        <Button
          label="Send code"
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email)}
        />
      }>
      <ScrollContent>
        <EmptyState
          icon="key"
          title={hasPassword ? 'Change your password' : 'Set a password'}
          message={`We’ll email a code to ${email} to confirm it’s you. You’ll stay signed in here, and be signed out on other phones.`}
        />
        <ErrorBanner error={codeRequest.error} />
      </ScrollContent>
    </Screen>
  );
}

function PasswordForm({ email }: { email: string }): ReactNode {
  const { mutateAsync: changePassword } = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { code: '', password: '' },
  });
  return (
    <SettingsForm
      title="Password"
      form={form}
      onSave={(values) => changePassword({ email, ...values })}
      successMessage="Password saved.">
      <Text color="muted">{`We sent a code to ${email}. It works for 10 minutes.`}</Text>
      <FormTextField {...CODE_FIELD} control={form.control} name="code" autoFocus />
      <FormTextField {...NEW_PASSWORD_FIELD} control={form.control} name="password" />
      <ResendCodeButton email={email} />
    </SettingsForm>
  );
}
