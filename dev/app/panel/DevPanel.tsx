import { Card } from '@exerta/mobile/components/ui/Card';
import { Icon } from '@exerta/mobile/components/ui/Icon';
import { IconButton } from '@exerta/mobile/components/ui/IconButton';
import { Pressable } from '@exerta/mobile/components/ui/Pressable';
import { SwitchRow } from '@exerta/mobile/components/ui/SwitchRow';
import { FLOATING_SHADOW } from '@exerta/mobile/constants/theme';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { networkStore, setOffline } from '../simulation';
import { ClockControls } from './ClockControls';
import { AccessControls, MonitorControls, MovementControl } from './SensorControls';
import { SpokenPrompts } from './SpokenPrompts';

export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { isOffline } = useStore(networkStore);

  if (!isOpen) {
    return (
      <Pressable
        aria-label="Open simulation"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-1/3 h-12 w-4 items-center justify-center rounded-l-lg bg-text/40">
        <Icon name="construct" size={11} color="background" />
      </Pressable>
    );
  }
  return (
    <Card
      role="dialog"
      aria-label="Simulation"
      title="Simulation"
      accessory={
        <IconButton
          variant="raised"
          icon="close"
          label="Close simulation"
          onPress={() => setIsOpen(false)}
        />
      }
      className="absolute right-2 top-16 max-h-[80%] w-80 border border-border"
      style={FLOATING_SHADOW}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2">
        <SwitchRow title="Offline" value={isOffline} onChange={setOffline} />
        <MonitorControls />
        <ClockControls />
        <MovementControl />
        <AccessControls />
        <SpokenPrompts />
      </ScrollView>
    </Card>
  );
}
