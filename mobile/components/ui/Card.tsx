import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite `title`. */
  accessory?: ReactNode;
}

export function Card({
  title,
  accessory,
  className = '',
  children,
  ...props
}: CardProps): ReactNode {
  return (
    <View className={`gap-3 rounded-card bg-card p-[18px] ${className}`} {...props}>
      {title !== undefined && (
        <View className="flex-row items-center justify-between gap-3">
          <Text role="heading" variant="heading" className="shrink">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}
