import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './ChipGroup';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** A single choice among two to four options, on the screen's background. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-tile bg-card px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="grow py-1">
            <View
              className={`min-h-9 items-center justify-center rounded-[10px] px-2 ${isSelected ? 'bg-primary' : 'bg-card'}`}>
              <Text variant="label" weight="semibold" color={isSelected ? 'onPrimary' : 'muted'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
