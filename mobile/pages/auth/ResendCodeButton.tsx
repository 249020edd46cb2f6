import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useRequestCode } from '@/hooks/useAuth';

export function ResendCodeButton({ email }: { email: string }): ReactNode {
  const { showSuccess, showError } = useToast();
  const codeRequest = useRequestCode();

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: () => showSuccess('A new code is on its way.'),
      onError: showError,
    });
  }

  return (
    <Button
      variant="link"
      label="Send a new code"
      isLoading={codeRequest.isPending}
      onPress={resendCode}
    />
  );
}
