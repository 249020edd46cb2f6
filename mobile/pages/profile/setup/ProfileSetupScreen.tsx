import type { Units } from '@exerta/domain/units';
import { getLocales } from 'expo-localization';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/hooks/useBackButton';
import { useUpdateUser } from '@/hooks/useUser';

import { SetupHeader } from './SetupHeader';
import { QUESTION_STEPS, SUMMARY_STEP } from './setupSteps';
import { useProfileForm } from '../useProfileForm';

export function ProfileSetupScreen(): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const [units, setUnits] = useState(getDeviceUnits);
  const { form, preview } = useProfileForm(units);
  const userUpdate = useUpdateUser();
  const question = QUESTION_STEPS[stepIndex];
  const { title, message, Content } = question ?? SUMMARY_STEP;
  const saveProfile = form.handleSubmit((profile) => userUpdate.mutate({ ...profile, units }));

  async function submitStep(): Promise<void> {
    if (!question) return saveProfile();
    // A touched field is validated on every change, so its error clears once it is corrected.
    form.setValue(question.field, form.getValues(question.field), { shouldTouch: true });
    if (await form.trigger(question.field)) setStepIndex(stepIndex + 1);
  }

  function openPreviousStep(): void {
    setStepIndex(stepIndex - 1);
  }

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  useBackButton(openPreviousStep, stepIndex > 0);

  return (
    <Screen
      hasSyncBanner={false}
      header={
        <SetupHeader
          stepIndex={stepIndex}
          stepCount={QUESTION_STEPS.length + 1}
          onBack={openPreviousStep}
        />
      }
      footer={
        <>
          {!question && <ErrorBanner error={userUpdate.error} />}
          <Button
            label={question ? 'Continue' : 'Get started'}
            isLoading={userUpdate.isPending}
            onPress={submitStep}
          />
        </>
      }>
      <ScrollContent key={stepIndex}>
        <View className="my-2 gap-1">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </View>
        <Content
          form={form}
          preview={preview}
          units={units}
          onUnitsChange={setUnits}
          onSubmit={submitStep}
        />
      </ScrollContent>
    </Screen>
  );
}

function getDeviceUnits(): Units {
  return getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric';
}
