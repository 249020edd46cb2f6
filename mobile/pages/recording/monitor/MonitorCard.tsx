import { MISSING_VALUE } from '@exerta/domain/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useBluetoothStatus, useMonitorPreview } from '@/hooks/useHeartRateMonitor';
import type { MonitorDevice } from '@/services/heartRateMonitor';

const LOW_BATTERY_PCT = 15;

interface MonitorCardProps {
  device: MonitorDevice;
  action: { label: string; onPress: () => void };
}

/** The paired monitor, with its live heart rate and battery. */
export function MonitorCard({ device, action }: MonitorCardProps): ReactNode {
  const { hr, isConnected, batteryPct } = useMonitorPreview(device.id);
  const isBluetoothReady = useBluetoothStatus() === 'ready';
  return (
    <HeroCard>
      <View className="min-h-7 flex-row items-center gap-2">
        <Icon name="bluetooth" size={16} color="heroAccent" />
        <Text weight="semibold" color="white" numberOfLines={1} className="flex-1">
          {device.name}
        </Text>
        {batteryPct !== null && <BatteryTag batteryPct={batteryPct} />}
      </View>
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <View
          accessible
          role="group"
          aria-label={hr === null ? 'No heart rate yet' : `Heart rate: ${hr} bpm`}
          className="flex-row items-center gap-2">
          <Icon name={hr === null ? 'heart-outline' : 'heart'} size={30} color="heroAccent" />
          <View className="flex-row items-baseline gap-1.5">
            <Text variant="hero" color="white" isTabular>
              {hr ?? MISSING_VALUE}
            </Text>
            <Text color="white">bpm</Text>
          </View>
        </View>
        <Button {...action} aria-label={`${action.label} monitor`} variant="hero" size="small" />
      </View>
      <Text variant="label" color="white">
        {isBluetoothReady ? describeConnection(isConnected, hr) : 'Waiting for Bluetooth'}
      </Text>
    </HeroCard>
  );
}

function BatteryTag({ batteryPct }: { batteryPct: number }): ReactNode {
  const isLow = batteryPct <= LOW_BATTERY_PCT;
  return (
    <View accessible role="group" aria-label={`Battery: ${batteryPct}%`}>
      <Tag
        color="white"
        icon={isLow ? 'battery-dead' : 'battery-half'}
        label={isLow ? `Low, ${batteryPct}%` : `${batteryPct}%`}
      />
    </View>
  );
}

function describeConnection(isConnected: boolean, hr: number | null): string {
  if (!isConnected) return 'Not connected. Wear it and keep it close.';
  return hr === null ? 'Connected. Waiting for your heartbeat…' : 'Connected and ready';
}
