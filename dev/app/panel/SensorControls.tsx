import { parseDecimal } from '@exerta/domain/parseDecimal';
import { ChipGroup, type ChoiceProps } from '@exerta/mobile/components/ui/ChipGroup';
import { SwitchRow } from '@exerta/mobile/components/ui/SwitchRow';
import { Text } from '@exerta/mobile/components/ui/Text';
import { TextField } from '@exerta/mobile/components/ui/TextField';
import { focusManager } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { sensorStore, type SensorState } from '../standIns/recording/sensorStore';

const MOVEMENT_OPTIONS = [
  { value: 'run', label: 'Running' },
  { value: 'walk', label: 'Walking' },
  { value: 'cycle', label: 'Cycling' },
] as const;

const BLUETOOTH_OPTIONS = [
  { value: 'ready', label: 'On' },
  { value: 'off', label: 'Off' },
  { value: 'denied', label: 'Denied' },
] as const;

const LOCATION_OPTIONS = [
  { value: 'granted', label: 'On' },
  { value: 'servicesOff', label: 'Off' },
  { value: 'denied', label: 'Denied' },
  { value: 'undetermined', label: 'Not asked' },
  { value: 'approximate', label: 'Approximate' },
] as const;

const PEDOMETER_OPTIONS = [
  { value: 'granted', label: 'On' },
  { value: 'unavailable', label: 'Missing' },
  { value: 'denied', label: 'Denied' },
] as const;

export function MonitorControls(): ReactNode {
  const { isMonitorOn, fixedHr } = useStore(sensorStore);
  return (
    <>
      <SwitchRow
        title="Monitor"
        value={isMonitorOn}
        onChange={(isOn) => sensorStore.setState({ isMonitorOn: isOn })}
      />
      <TextField
        label="Fixed heart rate"
        placeholder="Varies as intervals"
        unit="bpm"
        inputMode="numeric"
        maxLength={3}
        value={fixedHr?.toString() ?? ''}
        onChangeText={(text) => sensorStore.setState({ fixedHr: parseDecimal(text) })}
      />
    </>
  );
}

export function MovementControl(): ReactNode {
  const state = useStore(sensorStore);
  return (
    <LabeledChips
      label="Speed of the next workout"
      options={MOVEMENT_OPTIONS}
      value={state.movementType}
      onChange={(movementType) => sensorStore.setState({ movementType })}
    />
  );
}

export function AccessControls(): ReactNode {
  const state = useStore(sensorStore);
  return (
    <>
      <LabeledChips
        label="Bluetooth"
        options={BLUETOOTH_OPTIONS}
        value={state.bluetoothStatus}
        onChange={(bluetoothStatus) => changeAccess({ bluetoothStatus })}
      />
      <LabeledChips
        label="Location"
        options={LOCATION_OPTIONS}
        value={state.locationAccess}
        onChange={(locationAccess) => changeAccess({ locationAccess })}
      />
      <LabeledChips
        label="Step counter"
        options={PEDOMETER_OPTIONS}
        value={state.pedometerAccess}
        onChange={(pedometerAccess) => changeAccess({ pedometerAccess })}
      />
    </>
  );
}

function changeAccess(update: Partial<SensorState>): void {
  sensorStore.setState(update);
  // The app reads access again, as it does when the user returns from the system settings.
  focusManager.onFocus();
}

function LabeledChips<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <View>
      <Text weight="semibold">{props.label}</Text>
      <ChipGroup {...props} />
    </View>
  );
}
