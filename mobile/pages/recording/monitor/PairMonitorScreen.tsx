import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { IntroCard } from '@/components/ui/IntroCard';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useToast } from '@/components/ui/Toast';
import { useBluetoothPrompt } from '@/hooks/useHeartRateMonitor';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/stack';
import type { MonitorDevice } from '@/services/heartRateMonitor';

import { MonitorCard } from './MonitorCard';
import { NearbyMonitors } from './NearbyMonitors';

const PAIRING_TIPS: ListRowProps[] = [
  {
    icon: 'body',
    iconColor: 'zone4Text',
    title: 'Chest strap or armband',
    subtitle: 'Put it on first. A strap wakes up when its damp contacts touch your skin.',
  },
  {
    icon: 'watch',
    iconColor: 'zone1Text',
    title: 'Watch',
    subtitle:
      'Turn on its heart rate broadcast mode. A watch without one, such as Apple Watch, needs a broadcasting app.',
  },
  {
    icon: 'apps',
    iconColor: 'violetText',
    title: 'Other fitness apps',
    subtitle: 'Close them. Many monitors connect to only one app or device at a time.',
  },
];

export function PairMonitorScreen({ navigation }: ScreenProps<'PairMonitor'>): ReactNode {
  const { settings, updateSettings } = useSettings();
  const isPromptAnswered = useBluetoothPrompt();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();
  const { pairedMonitor } = settings;

  function savePairedMonitor(device: MonitorDevice | null): void {
    updateSettings({ pairedMonitor: device }).catch(showError);
  }

  async function forgetMonitor(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'bluetooth',
      title: 'Forget this monitor?',
      message: 'Exerta will stop connecting to it. You can pair it again at any time.',
      confirmLabel: 'Yes, forget it',
      isDestructive: true,
    });
    if (isConfirmed) savePairedMonitor(null);
  }

  return (
    <Screen
      header={<ScreenHeader title="Heart rate monitor" />}
      hasSyncBanner={false}
      footer={pairedMonitor && <Button label="Done" onPress={navigation.goBack} />}>
      <ScrollContent>
        {pairedMonitor ? (
          <MonitorCard
            key={pairedMonitor.id}
            device={pairedMonitor}
            action={{ label: 'Forget', onPress: forgetMonitor }}
          />
        ) : (
          <IntroCard
            icon="heart"
            title="Put your monitor on"
            message="Exerta uses Bluetooth to find it and read your heart rate."
          />
        )}
        {isPromptAnswered && (
          <NearbyMonitors pairedDevice={pairedMonitor} onPair={savePairedMonitor} />
        )}
        <Card title={pairedMonitor ? 'Connection tips' : 'Can’t see yours?'}>
          {PAIRING_TIPS.map((tip) => (
            <ListRow key={tip.title} {...tip} />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
