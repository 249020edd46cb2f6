import { ZONE_NUMBERS } from '@exerta/domain/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { buildZoneArcPath } from '@/components/charts/effortArc';
import { getZoneColor } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ARC_RADIUS = 54;
const ARC_STROKE_WIDTH = 8;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  isError = false,
}: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 rounded-card bg-card p-6">
      <ArcIllustration icon={icon} isError={isError} />
      <Text role="heading" variant="section" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-80 text-center">
        {message}
      </Text>
      {action && (
        <Button
          {...action}
          variant={isError ? 'raised' : 'primary'}
          className="mt-2 self-stretch"
        />
      )}
    </View>
  );
}

/** `icon` inside the effort arc, which is gray for an error. */
function ArcIllustration({ icon, isError }: { icon: IconName; isError: boolean }): ReactNode {
  const colors = useThemeColors();
  const iconColor = isError ? 'error' : 'primaryText';
  return (
    <View aria-hidden className="-mb-5">
      <Svg width={120} height={120} viewBox="-60 -60 120 120">
        <Circle r={34} fill={colors[iconColor]} opacity={0.16} />
        {ZONE_NUMBERS.map((zone) => (
          <Path
            key={zone}
            d={buildZoneArcPath(zone, ARC_RADIUS, ARC_STROKE_WIDTH)}
            fill="none"
            stroke={colors[isError ? 'border' : getZoneColor(zone)]}
            strokeWidth={ARC_STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon name={icon} size={34} color={iconColor} />
      </View>
    </View>
  );
}
