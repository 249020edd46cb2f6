import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useGpsSignal, useLocationAccess, usePedometerAccess } from '@/hooks/useSensorAccess';
import { useThemeColors } from '@/hooks/useThemeColors';

const GPS_SIGNAL_TEXTS = {
  searching: { title: 'Finding GPS…', subtitle: 'Distance starts once there’s a signal.' },
  weak: { title: 'Weak GPS signal', subtitle: 'Move to where you can see the sky.' },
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
  if (indoor && !isOnFoot) return null;
  return (
    <Card>
      {!indoor && <LocationRow />}
      {isOnFoot && <PedometerRow measures={indoor ? 'steps and distance' : 'steps'} />}
    </Card>
  );
}

function LocationRow(): ReactNode {
  const { access, requestAccess, openSettings } = useLocationAccess();
  if (access === undefined) return <ListRow icon="navigate" {...GPS_SIGNAL_TEXTS.searching} />;
  if (access === 'granted') return <GpsSignalRow />;
  if (access === 'undetermined') {
    return (
      <ActionRow
        icon="navigate"
        title="Location"
        subtitle="Needed to map your route and measure distance."
        action={{ label: 'Allow', onPress: requestAccess }}
      />
    );
  }
  return (
    <ActionRow
      icon="navigate"
      iconColor="warning"
      title={LOCATION_PROBLEM_TITLES[access]}
      subtitle="You can still start, without a map or distance."
      action={{
        label: 'Settings',
        onPress: () => openSettings(access === 'servicesOff' ? 'location' : 'app'),
      }}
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

function PedometerRow({ measures }: { measures: string }): ReactNode {
  const { access, requestAccess, openSettings } = usePedometerAccess();
  const problemProps = {
    icon: 'footsteps',
    iconColor: 'warning',
    subtitle: `You can still start, without ${measures}.`,
  } as const;

  switch (access) {
    case undefined:
      return <ListRow icon="footsteps" title="Step counter" />;
    case 'granted':
      return (
        <ListRow
          icon="footsteps"
          title="Step counter ready"
          subtitle={`Carry your phone for ${measures}`}
          accessory={READY_ICON}
        />
      );
    case 'undetermined':
      return (
        <ActionRow
          icon="footsteps"
          title="Motion"
          subtitle={`Needed to count your ${measures}.`}
          action={{ label: 'Allow', onPress: requestAccess }}
        />
      );
    case 'denied':
      return (
        <ActionRow
          {...problemProps}
          title="Motion isn’t allowed"
          action={{ label: 'Settings', onPress: () => openSettings('app') }}
        />
      );
    case 'unavailable':
      return <ListRow {...problemProps} title="This phone has no step counter" />;
  }
}

function ActionRow({
  action,
  ...rowProps
}: ListRowProps & { action: { label: string; onPress: () => void } }): ReactNode {
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Button
          {...action}
          aria-label={`${rowProps.title}: ${action.label}`}
          variant="raised"
          size="small"
        />
      }
    />
  );
}
