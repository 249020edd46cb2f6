import { getYear } from '@exerta/domain/localDate';
import { getWeightField } from '@exerta/domain/profileForm';
import { getTypedRange } from '@exerta/domain/quantityField';
import { getBirthYearRange, MAX_HR_RANGE, RESTING_HR_RANGE } from '@exerta/domain/schemas/profile';
import type { Units } from '@exerta/domain/units';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { HeroCard } from '@/components/ui/HeroCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useSignedInUser } from '@/hooks/useUser';

import { FigureField } from './FigureField';
import { OptionCards } from './OptionCards';
import { NAME_FIELD, SEX_OPTIONS, UNIT_NAMES, UNIT_OPTIONS } from '../profileFields';
import type { ProfileForm } from '../useProfileForm';
import { ZoneList } from '../ZoneList';

const TYPICAL_ADULT = { age: 30, weightKg: 70, restingHr: 60 };

export interface StepContentProps extends ProfileForm {
  units: Units;
  onUnitsChange: (units: Units) => void;
  onSubmit: () => void;
}

export function NameStep({ form, onSubmit }: StepContentProps): ReactNode {
  const { email } = useSignedInUser();
  return (
    <>
      <FormTextField
        {...NAME_FIELD}
        control={form.control}
        name="displayName"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={onSubmit}
      />
      <Banner
        icon="person-add"
        color="primaryText"
        title={`New account for ${email}`}
        message="Already use Exerta? Sign out, then sign in with the address you used before."
      />
    </>
  );
}

export function BirthYearStep({ form, preview: { age } }: StepContentProps): ReactNode {
  const currentYear = getYear(useToday());
  return (
    <FigureField
      control={form.control}
      name="birthYear"
      label="Birth year"
      placeholder="Year"
      caption={age === null ? 'Type it or drag the scale' : `Age ${age} this year`}
      range={getBirthYearRange(currentYear)}
      startValue={currentYear - TYPICAL_ADULT.age}
    />
  );
}

export function SexStep({ form }: StepContentProps): ReactNode {
  const { value, onChange } = useController({ control: form.control, name: 'sex' }).field;
  return <OptionCards label="Sex" options={SEX_OPTIONS} value={value} onChange={onChange} />;
}

export function WeightStep({ form, units, onUnitsChange }: StepContentProps): ReactNode {
  const weightField = getWeightField(units);

  function changeUnits(newUnits: Units): void {
    // An error would still name the limits in the previous unit.
    form.clearErrors('weight');
    onUnitsChange(newUnits);
  }

  return (
    <>
      <FigureField
        control={form.control}
        name="weight"
        label="Weight"
        inputMode="decimal"
        caption={weightField.unitSymbol}
        range={getTypedRange(weightField)}
        startValue={Math.round(TYPICAL_ADULT.weightKg / weightField.unitSize)}
      />
      <SegmentedControl label="Units" options={UNIT_OPTIONS} value={units} onChange={changeUnits} />
      <Text variant="label" color="muted" className="text-center">
        {`Exerta will use ${UNIT_NAMES[units]}.`}
      </Text>
    </>
  );
}

export function RestingHrStep({ form }: StepContentProps): ReactNode {
  return (
    <>
      <FigureField
        control={form.control}
        name="restingHr"
        label="Resting heart rate"
        caption="beats per minute"
        range={RESTING_HR_RANGE}
        startValue={TYPICAL_ADULT.restingHr}
      />
      <Banner
        icon="bulb"
        color="primaryText"
        title="Find yours"
        message="Before you get up, count your pulse for 30 seconds and double it. Many watches show it too."
      />
    </>
  );
}

export function MaxHrStep({ form, preview }: StepContentProps): ReactNode {
  const { estimatedMaxHr, isMaxHrEstimated } = preview;
  if (estimatedMaxHr === null) return null;
  return (
    <>
      <FigureField
        control={form.control}
        name="maxHr"
        label="Maximum heart rate"
        placeholder={String(estimatedMaxHr)}
        caption={isMaxHrEstimated ? 'Estimated from your age' : 'beats per minute'}
        range={MAX_HR_RANGE}
        startValue={estimatedMaxHr}
      />
      {!isMaxHrEstimated && (
        <Button
          variant="link"
          label="Use the estimate instead"
          onPress={() => form.setValue('maxHr', '', { shouldValidate: true })}
        />
      )}
    </>
  );
}

export function ZonesStep({
  preview: { heartRates, isMaxHrEstimated },
}: StepContentProps): ReactNode {
  if (heartRates === null) return null;
  return (
    <>
      <HeroCard>
        <View className="flex-row items-center gap-3">
          <View
            accessible
            role="group"
            aria-label={`Maximum heart rate: ${heartRates.maxHr} bpm`}
            className="flex-1">
            <Text variant="label" weight="semibold" color="white">
              Maximum heart rate
            </Text>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <Text variant="hero" color="white">
                {heartRates.maxHr}
              </Text>
              <Text color="white">{isMaxHrEstimated ? 'bpm, estimated' : 'bpm'}</Text>
            </View>
          </View>
          <Logo size={64} isOnDark />
        </View>
      </HeroCard>
      <Card>
        <ZoneList heartRates={heartRates} />
      </Card>
    </>
  );
}
