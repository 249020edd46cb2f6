import { codeVerificationSchema } from '@exerta/domain/schemas/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { IntroCard } from '@/components/ui/IntroCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useChangePassword, useRequestCode } from '@/hooks/useAuth';
import { useUser } from '@/hooks/useUser';
import { CODE_FIELD, NEW_PASSWORD_FIELD } from '@/pages/auth/fieldProps';
import { ResendCodeButton } from '@/pages/auth/ResendCodeButton';

import { SettingsForm } from './SettingsForm';

const passwordFormSchema = codeVerificationSchema.omit({ email: true }).required();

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
        <IntroCard
          icon="key"
          title={hasPassword ? 'Change your password' : 'Set a password'}
          message="You’ll stay signed in here, and be signed out on other phones."
        />
        <ErrorBanner error={codeRequest.error} />
        <Card title="Two steps">
          <ListRow
            icon="mail"
            iconColor="zone1Text"
            title="Confirm it’s you"
            subtitle={`We’ll email a code to ${email}`}
          />
          <ListRow
            icon="lock-closed"
            iconColor="violetText"
            title="Choose a password"
            subtitle="At least 8 characters"
          />
        </Card>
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
      <IntroCard
        icon="mail-open"
        title="Check your email"
        message={`We sent a code to ${email}. It works for 10 minutes.`}
      />
      <FormTextField {...CODE_FIELD} control={form.control} name="code" autoFocus />
      <FormTextField {...NEW_PASSWORD_FIELD} control={form.control} name="password" />
      <ResendCodeButton email={email} />
    </SettingsForm>
  );
}
