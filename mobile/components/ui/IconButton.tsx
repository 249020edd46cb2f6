import type { ReactNode } from 'react';
import { tv } from 'tailwind-variants';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

const ICON_COLORS = {
  card: 'text',
  raised: 'text',
  primary: 'onPrimary',
  plain: 'muted',
  hero: 'white',
} as const;

const getIconButtonClasses = tv({
  base: 'h-11 w-11 items-center justify-center rounded-full',
  variants: {
    variant: { card: 'bg-card', raised: 'bg-raised', primary: 'bg-primary', plain: '', hero: '' },
    isDisabled: { true: 'opacity-40' },
  },
});

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  isDisabled = false,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={getIconButtonClasses({ variant, isDisabled, className })}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Pressable>
  );
}
