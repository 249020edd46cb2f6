import type { PropsWithChildren, ReactNode } from 'react';

import { LegalLinks } from '@/components/LegalLinks';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { getAppConfig } from '@/constants/appConfig';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/stack';
import { NotificationsRow } from '@/pages/notifications/NotificationsRow';

import { ProfileRows } from './ProfileRows';
import { WorkoutRows } from './WorkoutRows';
import { useSignOutConfirmation } from '../useSignOutConfirmation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { email, hasPassword } = useUser();
  const confirmSignOut = useSignOutConfirmation();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollContent>
        <RowGroup title="You">
          <ProfileRows />
        </RowGroup>
        <RowGroup title="Workouts">
          <WorkoutRows />
        </RowGroup>
        <RowGroup title="Account">
          <NotificationsRow />
          <ListRow
            icon="key"
            iconColor="zone3Text"
            title="Password"
            subtitle={hasPassword ? 'Change your password' : 'Not set'}
            onPress={() => navigation.navigate('Password')}
          />
          <ListRow
            icon="ban"
            iconColor="violetText"
            title="Blocked people"
            onPress={() => navigation.navigate('BlockedPeople')}
          />
          <ListRow
            icon="log-out"
            iconColor="muted"
            title="Sign out"
            subtitle={email}
            accessory={null}
            onPress={confirmSignOut}
          />
        </RowGroup>
        <Card>
          <ListRow
            icon="trash"
            title="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
        <LegalLinks />
        <Text variant="label" color="muted" className="text-center">
          Exerta {getAppConfig().version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function RowGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
      <Card>{children}</Card>
    </>
  );
}
