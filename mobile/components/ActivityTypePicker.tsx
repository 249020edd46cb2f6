import { ACTIVITIES, ACTIVITY_TYPES, type ActivityType } from '@exerta/domain/activity';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActivityIcon } from './ActivityTile';
import { Pressable } from './ui/Pressable';
import { Text } from './ui/Text';

interface ActivityTypePickerProps {
  value: ActivityType;
  onChange: (type: ActivityType) => void;
}

export function ActivityTypePicker({ value, onChange }: ActivityTypePickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Activity" className="flex-row flex-wrap gap-2">
      {ACTIVITY_TYPES.map((type) => {
        const isSelected = type === value;
        return (
          <Pressable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            className={`min-w-[22%] grow items-center gap-1 rounded-card px-1 py-3 ${isSelected ? 'bg-primary' : 'bg-card'}`}>
            <ActivityIcon type={type} size={26} color={isSelected ? 'onPrimary' : 'primaryText'} />
            <Text variant="label" weight="semibold" color={isSelected ? 'onPrimary' : 'text'}>
              {ACTIVITIES[type].label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
