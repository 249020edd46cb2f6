import type { ReactNode } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';
import { tv } from 'tailwind-variants';

import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  /** On the screen's background. */
  secondary: 'text',
  /** On a card or a sheet. */
  raised: 'text',
  /** On the hero gradient. */
  hero: 'onPrimary',
  link: 'primaryText',
  destructive: 'error',
} satisfies Record<string, ColorName>;

const getButtonClasses = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-full py-1',
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-card',
      raised: 'bg-raised',
      hero: 'bg-white',
      link: '',
      destructive: 'border border-error',
    },
    size: { regular: 'min-h-[52px] px-5', small: 'min-h-11 px-4' },
    isDisabled: { true: 'opacity-50' },
  },
});

interface ButtonProps extends Pick<PressableProps, 'aria-label' | 'className'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
  ...props
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const color = CONTENT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Pressable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={getButtonClasses({ variant, size, isDisabled, className })}
      {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 16 : 19} color={color} />}
      <Text
        variant={isSmall ? 'compactLabel' : 'body'}
        weight="bold"
        color={color}
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
