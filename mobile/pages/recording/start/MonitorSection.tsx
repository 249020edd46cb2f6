import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IntroCard } from '@/components/ui/IntroCard';
import { useBluetoothStatus } from '@/hooks/useHeartRateMonitor';
import { useSettings } from '@/hooks/useSettings';
import type { MonitorDevice } from '@/services/heartRateMonitor';

import { BluetoothBanner } from '../monitor/BluetoothBanner';
import { MonitorCard } from '../monitor/MonitorCard';

/** Uses Bluetooth only with a paired monitor, so a user without one sees no permission prompt. */
export function MonitorSection(): ReactNode {
  const navigation = useNavigation();
  const { pairedMonitor } = useSettings().settings;
  const openPairing = (): void => navigation.navigate('PairMonitor');

  if (pairedMonitor) {
    return <PairedMonitor key={pairedMonitor.id} device={pairedMonitor} onChange={openPairing} />;
  }
  return (
    <IntroCard
      icon="heart"
      title="See your effort live"
      message="Or start without a monitor and estimate your effort afterwards.">
      <Button
        variant="hero"
        size="small"
        icon="bluetooth"
        label="Pair a monitor"
        onPress={openPairing}
        className="mt-1"
      />
    </IntroCard>
  );
}

function PairedMonitor({
  device,
  onChange,
}: {
  device: MonitorDevice;
  onChange: () => void;
}): ReactNode {
  const status = useBluetoothStatus();
  return (
    <>
      <MonitorCard device={device} action={{ label: 'Change', onPress: onChange }} />
      <BluetoothBanner status={status} />
    </>
  );
}
