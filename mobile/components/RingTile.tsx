import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './ui/Icon';
import { Pressable } from './ui/Pressable';
import { ProgressRing } from './ui/ProgressRing';
import { Text } from './ui/Text';

interface RingTileProps {
  icon: IconName;
  color: ColorName;
  fraction: number;
  value: string;
  label: string;
  onPress: () => void;
}

/** One of a row of tiles, each with a figure under a progress ring. */
export function RingTile({
  icon,
  color,
  fraction,
  value,
  label,
  onPress,
}: RingTileProps): ReactNode {
  return (
    <Pressable
      aria-label={`${value} ${label}`}
      onPress={() => onPress()}
      className="flex-1 items-center rounded-card bg-card px-1 py-3.5">
      <ProgressRing fraction={fraction} color={color}>
        <Icon name={icon} color={color} />
      </ProgressRing>
      <Text variant="section" className="mt-1.5">
        {value}
      </Text>
      <Text variant="label" color="muted" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
