import type { ReactNode } from 'react';
import { Pressable as NativePressable, type PressableProps } from 'react-native';

/** A button without a look of its own, which dims while it is pressed. */
export function Pressable({ className = '', ...props }: PressableProps): ReactNode {
  return <NativePressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}
