import { getDayPeriod } from '@exerta/domain/activity';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { Pressable } from '@/components/ui/Pressable';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { useCurrentMinute } from '@/hooks/useClock';
import { useUser } from '@/hooks/useUser';

export function HomeHeader(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const now = new Date(useCurrentMinute());
  const dayPeriod = getDayPeriod(now.getHours());
  const [firstName] = user.displayName.split(/\s+/);
  return (
    <TabHeader
      overline={format(now, 'EEEE, d MMM')}
      title={`${dayPeriod === 'Night' ? 'Hello' : dayPeriod}, ${firstName}`}
      action={
        <Pressable aria-label="Profile" onPress={() => navigation.navigate('Profile')}>
          <Avatar user={user} size={44} />
        </Pressable>
      }
    />
  );
}
