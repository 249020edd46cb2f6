import type { PeakEffort } from '@exerta/domain/schemas/insightReport';
import { getZone } from '@exerta/domain/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { getZoneColor } from '@/constants/theme';

import { InfoButton } from './InfoButton';

export function PeakEffortsCard({ peakEfforts }: { peakEfforts: PeakEffort[] }): ReactNode {
  return (
    <Card title="Peak efforts" accessory={<InfoButton topic="peaks" />}>
      <View className="-mx-2 flex-row">
        {peakEfforts.map((peak) => (
          <PeakEffortRing key={peak.durationSec} {...peak} />
        ))}
      </View>
    </Card>
  );
}

function PeakEffortRing({ durationSec, effort, priorBestEffort }: PeakEffort): ReactNode {
  const isNewHigh = priorBestEffort !== null && effort > priorBestEffort;
  return (
    <View accessible className="flex-1 items-center">
      <ProgressRing fraction={effort / 100} color={getZoneColor(getZone(effort))} size={64}>
        <Text variant="section">{effort}</Text>
      </ProgressRing>
      <Text variant="label" weight="semibold" className="mt-1.5 text-center">
        for {durationSec / 60} min
      </Text>
      {priorBestEffort !== null && (
        <Text
          variant="caption"
          weight="medium"
          color={isNewHigh ? 'primaryText' : 'muted'}
          className="text-center">
          {isNewHigh ? `New high, was ${priorBestEffort}` : `12-week high ${priorBestEffort}`}
        </Text>
      )}
    </View>
  );
}
