import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among chips, which wrap or, with `isScrollable`, scroll to the screen's edges. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChoiceProps<Value> & { isScrollable?: boolean }): ReactNode {
  const chips = (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 justify-center">
            <View
              className={`items-center rounded-full px-3 py-2 ${isSelected ? 'bg-primary' : 'bg-text/[0.07]'}`}>
              <Text variant="label" weight="semibold" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="px-5">
      {chips}
    </ScrollView>
  );
}
