import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useBluetoothStatus, useMonitorScan } from '@/hooks/useHeartRateMonitor';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { MonitorDevice } from '@/services/heartRateMonitor';

import { BluetoothBanner } from './BluetoothBanner';

interface NearbyMonitorsProps {
  pairedDevice: MonitorDevice | null;
  onPair: (device: MonitorDevice) => void;
}

/** The scan list, or the reason why there can be none. */
export function NearbyMonitors(props: NearbyMonitorsProps): ReactNode {
  const status = useBluetoothStatus();
  return status === 'ready' ? <ScanList {...props} /> : <BluetoothBanner status={status} />;
}

function ScanList({ pairedDevice, onPair }: NearbyMonitorsProps): ReactNode {
  const colors = useThemeColors();
  const { devices, hasFailed, restartScan } = useMonitorScan();
  const unpairedDevices = devices.filter(({ id }) => id !== pairedDevice?.id);

  if (hasFailed) {
    return (
      <Banner
        icon="warning"
        title="The search stopped"
        message="Wait a moment and try again. Older phones also need Location turned on."
        action={{ label: 'Retry', onPress: restartScan }}
      />
    );
  }
  return (
    <Card
      title={pairedDevice ? 'Other monitors' : 'Nearby monitors'}
      accessory={<ActivityIndicator aria-label="Searching" color={colors.primaryText} />}>
      {unpairedDevices.map((device) => (
        <ListRow
          key={device.id}
          icon="pulse"
          title={device.name}
          accessory={
            <Button
              size="small"
              label="Pair"
              aria-label={`Pair ${device.name}`}
              onPress={() => onPair(device)}
            />
          }
        />
      ))}
      {unpairedDevices.length === 0 && (
        <Text color="muted">
          {pairedDevice ? 'No others nearby.' : 'None found yet. Still looking…'}
        </Text>
      )}
    </Card>
  );
}
