import { ACTIVITY_OPTIONS, type ActivityType } from '@exerta/domain/activity';
import { formatDuration, formatPoints, MISSING_VALUE } from '@exerta/domain/format';
import { DISTANCE_UNITS } from '@exerta/domain/units';
import { hasDistance, type ManualLogPreview } from '@exerta/domain/workout/manualLog';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EffortSlider } from '@/components/EffortSlider';
import { IndoorPicker } from '@/components/IndoorPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Stat } from '@/components/ui/Stat';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/stack';

import { StartTimeField } from './StartTimeField';
import { useManualLogForm } from './useManualLogForm';

const NUMBER_FIELD = {
  keyboardType: 'decimal-pad',
  selectTextOnFocus: true,
  maxLength: 7,
} as const;
const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function ManualLogScreen({ navigation }: ScreenProps<'ManualLog'>): ReactNode {
  const { units } = useUser();
  const { form, values, preview, isSaving, saveError, submitForm } = useManualLogForm((workoutId) =>
    navigation.replace('WorkoutReview', { workoutId }),
  );
  const { control, setValue, formState } = form;

  function changeType(type: ActivityType): void {
    setValue('type', type, CHANGE_OPTIONS);
    if (hasDistance(type) === hasDistance(values.type)) return;
    setValue('distance', '', CHANGE_OPTIONS);
    setValue('indoor', !hasDistance(type), CHANGE_OPTIONS);
  }

  return (
    <Screen
      header={<ScreenHeader title="Log a workout" />}
      hasSyncBanner={false}
      footer={
        <>
          <ErrorBanner error={saveError} />
          <View className="flex-row flex-wrap items-center gap-x-5 gap-y-2">
            <PointsPreview {...preview} />
            <Button
              label="Save workout"
              isLoading={isSaving}
              onPress={submitForm}
              className="grow"
            />
          </View>
        </>
      }>
      <ScrollContent>
        {/* One row of chips leaves a small phone room for the duration and the effort. */}
        <ChipGroup
          isScrollable
          label="Activity"
          options={ACTIVITY_OPTIONS}
          value={values.type}
          onChange={changeType}
        />
        <Card className="flex-row">
          <FormTextField
            {...NUMBER_FIELD}
            control={control}
            name="hours"
            label="Hours"
            placeholder="0"
            className="flex-1"
          />
          <FormTextField
            {...NUMBER_FIELD}
            control={control}
            name="minutes"
            label="Minutes"
            placeholder="0"
            className="flex-1"
          />
        </Card>
        <Card title="How hard was it?">
          <EffortSlider
            value={values.effort}
            onChange={(effort) => setValue('effort', effort, CHANGE_OPTIONS)}
          />
        </Card>
        <Card>
          <StartTimeField
            value={preview.startTime}
            onChange={(time) => setValue('startTime', time, CHANGE_OPTIONS)}
            errorMessage={formState.errors.startTime?.message}
          />
          {hasDistance(values.type) && (
            <FormTextField
              {...NUMBER_FIELD}
              control={control}
              name="distance"
              label="Distance"
              placeholder="Optional"
              unit={DISTANCE_UNITS[units].symbol}
            />
          )}
        </Card>
        <IndoorPicker
          value={values.indoor}
          onChange={(indoor) => setValue('indoor', indoor, CHANGE_OPTIONS)}
        />
      </ScrollContent>
    </Screen>
  );
}

function PointsPreview({ durationSec, effortPoints }: ManualLogPreview): ReactNode {
  if (durationSec === 0) return <Stat label="Points" value={MISSING_VALUE} />;
  const label = `Points for ${formatDuration(durationSec)}`;
  return <Stat label={label} value={formatPoints(effortPoints)} isTabular />;
}
