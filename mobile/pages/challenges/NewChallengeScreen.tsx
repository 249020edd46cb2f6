import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { EffortSlider } from '@/components/EffortSlider';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup, type ChoiceProps } from '@/components/ui/ChipGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useCreateChallenge } from '@/hooks/useChallenges';
import { useToday } from '@/hooks/useClock';
import type { ScreenProps } from '@/navigation/stack';

import { buildWindow } from './challengeDates';
import { createChallengeFormSchema } from './challengeFormSchema';
import { DatesRow } from './DatesRow';

const START_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'nextMonday', label: 'Next Monday' },
] as const;
const DAY_COUNT_OPTIONS = [3, 7, 14, 30].map((value) => ({ value, label: `${value} days` }));
const DEFAULT_VALUES = {
  title: '',
  targetMinutes: '60',
  minEffort: 60,
  startDay: 'today',
  dayCount: 7,
} as const;

export function NewChallengeScreen({ navigation }: ScreenProps<'NewChallenge'>): ReactNode {
  const today = useToday();
  const { showError } = useToast();
  const creation = useCreateChallenge();
  const [challengeId] = useState(randomUUID);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createChallengeFormSchema(today)),
    defaultValues: { ...DEFAULT_VALUES, id: challengeId },
  });
  const minEffort = useController({ control, name: 'minEffort' }).field;
  const startDay = useController({ control, name: 'startDay' }).field;
  const dayCount = useController({ control, name: 'dayCount' }).field;
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((fields) =>
    creation.mutate(fields, {
      onError: showError,
      onSuccess() {
        disableDiscardGuard();
        navigation.replace('Challenge', { challengeId });
      },
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title="New challenge" />}
      footer={
        <Button label="Create and join" isLoading={creation.isPending} onPress={submitForm} />
      }>
      <ScrollContent>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="Lunch break club"
          hint="Your followers can see it and join."
          returnKeyType="done"
        />
        <FormTextField
          control={control}
          name="targetMinutes"
          label="Total minutes"
          unit="min"
          inputMode="numeric"
          selectTextOnFocus
        />
        <Card title="Minimum effort">
          <EffortSlider value={minEffort.value} onChange={minEffort.onChange} />
        </Card>
        <LabeledChipGroup
          label="Starts"
          options={START_OPTIONS}
          value={startDay.value}
          onChange={startDay.onChange}
        />
        <LabeledChipGroup
          label="Lasts"
          options={DAY_COUNT_OPTIONS}
          value={dayCount.value}
          onChange={dayCount.onChange}
        />
        <Card>
          <DatesRow window={buildWindow(startDay.value, dayCount.value, today)} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

function LabeledChipGroup<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <View>
      <Text variant="label" weight="semibold">
        {props.label}
      </Text>
      <ChipGroup {...props} />
    </View>
  );
}
