import { formatQuantityWithUnit } from '@exerta/domain/quantityField';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/Toast';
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
      <MonitorRow />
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

function MonitorRow(): ReactNode {
  const navigation = useNavigation();
  const { showError } = useToast();
  const {
    settings: { pairedMonitor },
    updateSettings,
  } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPairing(): void {
    navigation.navigate('PairMonitor');
  }

  return (
    <>
      <ListRow
        icon="heart"
        iconColor="zone5Text"
        title="Heart rate monitor"
        subtitle={pairedMonitor?.name ?? 'Not paired'}
        onPress={pairedMonitor ? () => setIsSheetOpen(true) : openPairing}
      />
      <ActionSheet
        title="Heart rate monitor"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          { icon: 'bluetooth', title: 'Change monitor', onPress: openPairing },
          {
            icon: 'close-circle',
            title: 'Forget this monitor',
            isDestructive: true,
            onPress: () => updateSettings({ pairedMonitor: null }).catch(showError),
          },
        ]}
      />
    </>
  );
}
