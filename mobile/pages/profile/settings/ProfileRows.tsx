import { getWeightField } from '@exerta/domain/profileForm';
import { formatQuantityWithUnit } from '@exerta/domain/quantityField';
import type { UserUpdate } from '@exerta/domain/schemas/account';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@exerta/domain/units';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useToast } from '@/components/ui/Toast';
import { useHasLargeText } from '@/hooks/useTextScale';
import { useUpdateUser, useUser } from '@/hooks/useUser';

import { UNIT_OPTIONS } from '../profileFields';

export function ProfileRows(): ReactNode {
  const navigation = useNavigation();
  const { showError } = useToast();
  const user = useUser();
  const hasLargeText = useHasLargeText();
  const { mutateAsync, isPending, variables } = useUpdateUser();
  // A control shows its new value while it is being saved, and the stored one after a failure.
  const { isCoach, units } = { ...user, ...(isPending && variables) };
  const weight = formatQuantityWithUnit(getWeightField(units), user.weightKg);

  function saveUpdate(update: UserUpdate): void {
    mutateAsync(update).catch(showError);
  }

  return (
    <>
      <ListRow
        icon="person"
        title="Profile and zones"
        subtitle={`${weight} · ${user.restingHr}–${user.effectiveMaxHr} bpm`}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <SwitchRow
        icon="school"
        iconColor="violetText"
        title="Coach label"
        subtitle="Shown beside your name"
        value={isCoach}
        onChange={(value) => saveUpdate({ isCoach: value })}
      />
      <ListRow
        icon="speedometer"
        iconColor="zone1Text"
        title="Units"
        subtitle={`${DISTANCE_UNITS[units].symbol}, ${WEIGHT_UNITS[units].symbol}`}
        accessory={
          <View className={hasLargeText ? 'max-w-[35%]' : ''}>
            <ChipGroup
              label="Units"
              options={UNIT_OPTIONS}
              value={units}
              onChange={(value) => saveUpdate({ units: value })}
            />
          </View>
        }
      />
    </>
  );
}
