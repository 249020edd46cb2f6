import { formatCount } from '@exerta/domain/format';

import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/Toast';
import { useSignOut } from '@/hooks/useAuth';
import { useOutboxItems } from '@/hooks/useOutbox';
import { useIsRecording } from '@/hooks/useRecorder';

/** Returns a function that says what signing out interrupts, and signs out once confirmed. */
export function useSignOutConfirmation(): () => Promise<void> {
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();
  const signOut = useSignOut();
  const warning = formatWarning(useIsRecording(), useOutboxItems().length);
  return async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'log-out',
      title: 'Sign out?',
      message: warning || 'Everything you’ve saved stays in your account.',
      confirmLabel: warning ? 'Sign out anyway' : 'Yes, sign out',
      isDestructive: warning !== '',
    });
    if (isConfirmed) await signOut().catch(showError);
  };
}

function formatWarning(isRecording: boolean, unsyncedCount: number): string {
  const warnings = [
    isRecording &&
      'Your workout will stop recording. You can save it when you next sign in on this phone.',
    unsyncedCount > 0 &&
      `${formatCount(unsyncedCount, 'change')} won’t sync until you next sign in on this phone.`,
  ];
  return warnings.filter(Boolean).join('\n\n');
}
