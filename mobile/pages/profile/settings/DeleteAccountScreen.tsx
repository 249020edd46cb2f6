import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useToast } from '@/components/ui/Toast';
import { useDeleteAccount } from '@/hooks/useDeleteAccount';
import { useUser } from '@/hooks/useUser';

const DELETED_DATA = [
  { icon: 'pulse', title: 'Workouts and reports', subtitle: 'Also any unsynced or in progress' },
  { icon: 'chatbubbles', title: 'Posts and photos', subtitle: 'With your comments and likes' },
  { icon: 'trophy', title: 'Streaks and badges', subtitle: 'With your challenge progress' },
  { icon: 'people', title: 'Profile and friends', subtitle: 'Who you follow and who follows you' },
  { icon: 'clipboard', title: 'Plans you bought', subtitle: 'A new account won’t have them' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { email } = useUser();
  const { showSuccess } = useToast();
  const requestConfirmation = useConfirmation();
  const deletion = useDeleteAccount(() => showSuccess('Your account has been deleted.'));
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: 'Delete for good?',
      message: `The account ${email} and everything in it will be deleted now.`,
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      hasSyncBanner={false}
      footer={
        <>
          <ErrorBanner error={deletion.error} />
          <SwitchRow
            title="I understand what I’ll lose"
            value={isAcknowledged}
            onChange={setIsAcknowledged}
          />
          <Button
            variant="destructive"
            label="Delete my account"
            isDisabled={!isAcknowledged}
            isLoading={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }>
      <ScrollContent>
        <Banner
          icon="warning"
          color="error"
          title="This can’t be undone"
          message="Your data is removed from Exerta and from this phone."
        />
        <Card title="What you’ll lose">
          {DELETED_DATA.map((row) => (
            <ListRow key={row.title} {...row} iconColor="muted" />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
