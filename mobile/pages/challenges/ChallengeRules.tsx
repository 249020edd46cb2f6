import type { Challenge } from '@exerta/domain/schemas/challenge';
import { getLowestHeartRate, getZone, ZONES } from '@exerta/domain/zones';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { getZoneTextColor } from '@/constants/theme';
import { useUser } from '@/hooks/useUser';

import { DatesRow } from './DatesRow';

/** Says which effort and days count, and who can join. */
export function ChallengeRules({ challenge }: { challenge: Challenge }): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const { minEffort, creator } = challenge;
  const zone = getZone(minEffort);
  const minHr = getLowestHeartRate(minEffort, {
    restingHr: user.restingHr,
    maxHr: user.effectiveMaxHr,
  });
  return (
    <Card>
      <ListRow
        icon="pulse"
        iconColor={getZoneTextColor(zone)}
        title={`Effort ${minEffort} or higher`}
        subtitle={`${ZONES[zone].name} · from ${minHr} bpm for you`}
      />
      <DatesRow window={challenge} />
      {challenge.isPublic && (
        <ListRow icon="earth" iconColor="violetText" title="Open to everyone" />
      )}
      {creator?.id === user.id && (
        <ListRow
          icon="people"
          iconColor="violetText"
          title="Created by you"
          subtitle="Your followers can join"
        />
      )}
      {creator && creator.id !== user.id && (
        <ListRow
          icon="people"
          iconColor="violetText"
          title={`Created by ${creator.displayName}`}
          subtitle="Their followers can join"
          onPress={() => navigation.navigate('Person', { userId: creator.id })}
        />
      )}
    </Card>
  );
}
