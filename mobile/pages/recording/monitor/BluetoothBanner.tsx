import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/hooks/useRuntime';
import type { BluetoothStatus } from '@/services/heartRateMonitor';

/** Explains why no monitor can connect. Renders nothing while Bluetooth is ready or unknown. */
export function BluetoothBanner({ status }: { status: BluetoothStatus | null }): ReactNode {
  const { openSystemSettings } = useServices().recording;
  switch (status) {
    case 'off':
      return (
        <Banner
          icon="bluetooth"
          title="Bluetooth is off"
          message="Turn it on to connect your monitor."
          action={{ label: 'Settings', onPress: () => openSystemSettings('bluetooth') }}
        />
      );
    case 'denied':
      return (
        <Banner
          icon="bluetooth"
          title="Bluetooth isn’t allowed"
          message="Let Exerta find nearby devices to connect your monitor."
          action={{ label: 'Settings', onPress: () => openSystemSettings('app') }}
        />
      );
    case 'unsupported':
      return (
        <Banner
          icon="bluetooth"
          title="This phone can’t connect to monitors"
          message="You can still record a workout and estimate your effort."
        />
      );
    default:
      return null;
  }
}
