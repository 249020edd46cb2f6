import { WEIGHT_UNITS } from '@exerta/domain/units';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useUpdateUser, useUser } from '@/hooks/useUser';

import { SettingsForm } from './SettingsForm';
import { NAME_FIELD, SEX_OPTIONS } from '../profileFields';
import { useProfileForm } from '../useProfileForm';
import { ZoneList } from '../ZoneList';

export function EditProfileScreen(): ReactNode {
  const { units } = useUser();
  const { mutateAsync: saveProfile } = useUpdateUser();
  const { form, preview } = useProfileForm(units);
  const { control } = form;
  const { value: sex, onChange: setSex } = useController({ control, name: 'sex' }).field;
  const hasLargeText = useWindowDimensions().fontScale > 1.1;
  const pairClassName = hasLargeText ? 'gap-3' : 'flex-row gap-3';
  const numberField = {
    control,
    inputMode: 'numeric',
    className: hasLargeText ? '' : 'flex-1',
  } as const;

  return (
    <SettingsForm
      title="Profile and zones"
      form={form}
      onSave={saveProfile}
      successMessage="Profile saved.">
      <FormTextField {...NAME_FIELD} control={control} name="displayName" />
      <View className="gap-1.5">
        <Text aria-hidden variant="label" weight="semibold">
          Sex
        </Text>
        <SegmentedControl label="Sex" options={SEX_OPTIONS} value={sex} onChange={setSex} />
      </View>
      <View className={pairClassName}>
        <FormTextField {...numberField} name="birthYear" label="Birth year" />
        <FormTextField
          {...numberField}
          name="weight"
          label="Weight"
          inputMode="decimal"
          unit={WEIGHT_UNITS[units].symbol}
        />
      </View>
      <View className={pairClassName}>
        <FormTextField {...numberField} name="restingHr" label="Resting heart rate" unit="bpm" />
        <FormTextField
          {...numberField}
          name="maxHr"
          label="Maximum heart rate"
          unit="bpm"
          placeholder={preview.estimatedMaxHr?.toString()}
          hint={preview.isMaxHrEstimated ? 'Estimated from age' : 'Clear it to estimate'}
        />
      </View>
      <Card title="Your zones">
        {preview.heartRates && <ZoneList heartRates={preview.heartRates} />}
        <Text variant="label" color="muted">
          {preview.heartRates
            ? 'Changes apply to new workouts. Past workouts keep their effort and calories.'
            : 'Check your birth year and heart rates to see your zones.'}
        </Text>
      </Card>
    </SettingsForm>
  );
}
