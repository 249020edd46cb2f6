import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="-mb-1 min-h-11 flex-row items-center justify-between">
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
      {action && (
        <Button
          {...action}
          aria-label={`${title}: ${action.label}`}
          variant="link"
          size="small"
          className="-mr-4"
        />
      )}
    </View>
  );
}
