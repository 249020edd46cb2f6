import { formatElapsedTime } from '@exerta/domain/format';
import { getFinishStatus } from '@exerta/domain/recording/finish';
import type { LiveFigures } from '@exerta/domain/recording/WorkoutTracker';
import { useState, type ReactNode } from 'react';

import { EffortSlider } from '@/components/EffortSlider';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import type { FinishFlow } from './useFinishFlow';

const INITIAL_ESTIMATE = 55;

export function EstimateSheet({
  figures,
  flow,
}: {
  figures: LiveFigures;
  flow: FinishFlow;
}): ReactNode {
  const [estimate, setEstimate] = useState(INITIAL_ESTIMATE);
  const isPartlyMeasured = getFinishStatus(figures) === 'partlyMeasured';
  return (
    <Sheet title="How hard was it?" isOpen onClose={flow.cancelFinish}>
      <Text color="muted">
        {isPartlyMeasured
          ? `Your monitor measured only ${formatElapsedTime(figures.measuredSec)} of ${formatElapsedTime(figures.durationSec)}. Estimate the whole workout, or count just the measured part.`
          : 'No heart rate was recorded, so estimate your average effort. It sets your points and calories.'}
      </Text>
      <EffortSlider value={estimate} onChange={setEstimate} />
      <Button
        label="Save with estimate"
        isLoading={flow.isSaving}
        onPress={() => flow.saveWorkout(estimate)}
      />
      {isPartlyMeasured && (
        <Button
          variant="raised"
          label="Save as measured"
          isDisabled={flow.isSaving}
          onPress={() => flow.saveWorkout(null)}
        />
      )}
    </Sheet>
  );
}
