import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useRuntime';
import { useGpsSignal, useLocationAccess, usePedometerAccess } from '@/hooks/useSensorAccess';
import { useThemeColors } from '@/hooks/useThemeColors';

const GPS_SIGNAL_TEXTS = {
  searching: { title: 'Finding GPS…', subtitle: 'Distance starts once there’s a signal' },
  weak: { title: 'Weak GPS signal', subtitle: 'Move to where you can see the sky' },
  ready: { title: 'GPS ready', subtitle: 'For your route and distance' },
};

const LOCATION_PROBLEM_TITLES = {
  denied: 'Location isn’t allowed',
  approximate: 'Precise location is off',
  servicesOff: 'Location is off',
};

const READY_ICON = <Icon name="checkmark-circle" size={24} color="success" />;

interface SensorsCardProps {
  indoor: boolean;
  isOnFoot: boolean;
}

/** The readiness of the phone's own sensors. No problem here keeps a workout from starting. */
export function SensorsCard({ indoor, isOnFoot }: SensorsCardProps): ReactNode {
  const { barometer } = useServices().recording;
  if (indoor && !isOnFoot) return null;
  return (
    <Card>
      {!indoor && <LocationRow />}
      {isOnFoot && <PedometerRow metricNames={indoor ? 'steps and distance' : 'steps'} />}
      {!isOnFoot && barometer.needsMotionAccess && <BarometerRow />}
    </Card>
  );
}

function LocationRow(): ReactNode {
  const { access, requestAccess, openSettings } = useLocationAccess();
  if (access === undefined) return <ListRow icon="navigate" {...GPS_SIGNAL_TEXTS.searching} />;
  if (access === 'granted') return <GpsSignalRow />;
  if (access === 'undetermined') {
    return (
      <ListRow
        icon="navigate"
        title="Allow location"
        subtitle="To record your route and distance"
        onPress={requestAccess}
      />
    );
  }
  return (
    <ListRow
      icon="navigate"
      iconColor="warning"
      title={LOCATION_PROBLEM_TITLES[access]}
      subtitle="Open Settings, or start without a map or distance"
      onPress={() => openSettings(access === 'servicesOff' ? 'location' : 'app')}
    />
  );
}

function GpsSignalRow(): ReactNode {
  const colors = useThemeColors();
  const signal = useGpsSignal();
  return (
    <ListRow
      icon="navigate"
      {...GPS_SIGNAL_TEXTS[signal]}
      accessory={
        signal === 'ready' ? READY_ICON : <ActivityIndicator aria-hidden color={colors.muted} />
      }
    />
  );
}

/** A refusal needs no warning, because climb then comes from GPS. */
function BarometerRow(): ReactNode {
  const { access, requestAccess } = usePedometerAccess();
  if (access !== 'undetermined') return null;
  return (
    <ListRow
      icon="trending-up"
      title="Allow motion access"
      subtitle="To measure your climb precisely"
      onPress={requestAccess}
    />
  );
}

function PedometerRow({ metricNames }: { metricNames: string }): ReactNode {
  const { access, requestAccess, openSettings } = usePedometerAccess();
  switch (access) {
    case undefined:
      return <ListRow icon="footsteps" title="Step counter" />;
    case 'granted':
      return (
        <ListRow
          icon="footsteps"
          title="Step counter ready"
          subtitle={`Carry your phone for ${metricNames}`}
          accessory={READY_ICON}
        />
      );
    case 'undetermined':
      return (
        <ListRow
          icon="footsteps"
          title="Allow motion access"
          subtitle={`To record your ${metricNames}`}
          onPress={requestAccess}
        />
      );
    case 'denied':
      return (
        <ListRow
          icon="footsteps"
          iconColor="warning"
          title="Motion access is off"
          subtitle={`Open Settings, or start without ${metricNames}`}
          onPress={() => openSettings('app')}
        />
      );
    case 'unavailable':
      return (
        <ListRow
          icon="footsteps"
          iconColor="warning"
          title="No step counter found"
          subtitle={`You can still start, without ${metricNames}`}
        />
      );
  }
}
