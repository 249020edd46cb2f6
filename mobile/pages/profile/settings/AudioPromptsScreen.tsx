import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useSettings } from '@/hooks/useSettings';
import { useUser } from '@/hooks/useUser';
import type { Settings } from '@/store/settings';

import { formatPromptInterval } from './audioLabels';

const INTERVAL_GROUPS = [
  { basis: 'time', label: 'By time', amounts: [1, 2, 5, 10] },
  { basis: 'distance', label: 'By distance', amounts: [0.5, 1, 2, 5] },
] as const;

export function AudioPromptsScreen(): ReactNode {
  const { showError } = useToast();
  const { units } = useUser();
  const { settings, updateSettings } = useSettings();
  const { isAudioEnabled, promptInterval, hasZonePrompts } = settings;

  function saveUpdate(update: Partial<Settings>): void {
    updateSettings(update).catch(showError);
  }

  return (
    <Screen header={<ScreenHeader title="Audio prompts" />} hasSyncBanner={false}>
      <ScrollContent>
        <Card>
          <SwitchRow
            icon="volume-high"
            title="Spoken prompts"
            value={isAudioEnabled}
            onChange={(value) => saveUpdate({ isAudioEnabled: value })}
          />
          <Text variant="label" color="muted">
            Exerta lowers your music while it speaks. It tells you when your monitor drops out, when
            you leave a target and when a plan step begins.
          </Text>
        </Card>
        {isAudioEnabled && (
          <>
            <Card>
              <SwitchRow
                icon="timer"
                iconColor="zone1Text"
                title="Regular updates"
                subtitle="Time, distance and effort"
                value={promptInterval !== null}
                onChange={(isOn) =>
                  saveUpdate({ promptInterval: isOn ? { basis: 'time', amount: 5 } : null })
                }
              />
              {promptInterval &&
                INTERVAL_GROUPS.map(({ basis, label, amounts }) => (
                  <View key={basis}>
                    <Text variant="label" weight="semibold" color="muted">
                      {label}
                    </Text>
                    <ChipGroup
                      label={label}
                      options={amounts.map((amount) => ({
                        value: amount,
                        label: formatPromptInterval({ basis, amount }, units),
                      }))}
                      value={promptInterval.basis === basis ? promptInterval.amount : 0}
                      onChange={(amount) => saveUpdate({ promptInterval: { basis, amount } })}
                    />
                  </View>
                ))}
            </Card>
            <Card>
              <SwitchRow
                icon="pulse"
                iconColor="zone4Text"
                title="Zone changes"
                subtitle="After 10 seconds in a zone"
                value={hasZonePrompts}
                onChange={(value) => saveUpdate({ hasZonePrompts: value })}
              />
            </Card>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
