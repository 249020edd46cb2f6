import { formatQuantityWithUnit } from '@exerta/domain/quantityField';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useSettings } from '@/hooks/useSettings';
import { useUser } from '@/hooks/useUser';

import { formatAudioSummary } from './audioLabels';
import { getStrideField } from './strideField';

export function WorkoutRows(): ReactNode {
  const navigation = useNavigation();
  const { settings } = useSettings();
  const { units } = useUser();
  const runningStride = formatQuantityWithUnit(getStrideField(units), settings.runningStrideM);
  const walkingStride = formatQuantityWithUnit(getStrideField(units), settings.walkingStrideM);
  return (
    <>
      <ListRow
        icon="heart"
        iconColor="zone5Text"
        title="Heart rate monitor"
        subtitle={settings.pairedMonitor?.name ?? 'Not paired'}
        onPress={() => navigation.navigate('PairMonitor')}
      />
      <ListRow
        icon="volume-high"
        iconColor="zone4Text"
        title="Audio prompts"
        subtitle={formatAudioSummary(settings, units)}
        onPress={() => navigation.navigate('AudioPrompts')}
      />
      <ListRow
        icon="footsteps"
        iconColor="zone2Text"
        title="Stride length"
        subtitle={`Run ${runningStride} · Walk ${walkingStride}`}
        onPress={() => navigation.navigate('Stride')}
      />
    </>
  );
}
