import { sumBy } from '@exerta/domain/math';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Text } from './ui/Text';

const OTHER_USER_COLORS: ColorName[] = ['zone1', 'zone2', 'zone3', 'zone4', 'violet'];

interface AvatarProps {
  user: Pick<PublicUser, 'id' | 'displayName'>;
  size?: number;
}

/** A person's initials on a color that follows from their ID. */
export function Avatar({ user, size = 40 }: AvatarProps): ReactNode {
  const colors = useThemeColors();
  const color = user.id === useAccount().userId ? 'primary' : getAvatarColor(user.id);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[color] }}>
      <Text
        weight="bold"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}>
        {getInitials(user.displayName)}
      </Text>
    </View>
  );
}

function getAvatarColor(userId: string): ColorName {
  const hash = sumBy([...userId], (character) => character.charCodeAt(0));
  return OTHER_USER_COLORS[hash % OTHER_USER_COLORS.length] ?? 'violet';
}

function getInitials(displayName: string): string {
  return displayName
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
