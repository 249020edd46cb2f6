import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { Text } from './Text';

export type { ChoiceProps };

/** A single choice among chips, which wrap or, with `isScrollable`, scroll to the screen's edges. */
export function ChipGroup<Value>({
  isScrollable = false,
  ...props
}: ChoiceProps<Value> & { isScrollable?: boolean }): ReactNode {
  const chips = (
    <RadioGroup
      {...props}
      className="flex-row flex-wrap gap-x-1.5"
      optionClassName="min-h-11 min-w-11 justify-center"
      renderOption={({ label }, isSelected) => (
        <View
          className={`items-center rounded-full px-3 py-2 ${isSelected ? 'bg-primary' : 'bg-text/[0.07]'}`}>
          <Text variant="label" weight="semibold" color={isSelected ? 'onPrimary' : 'text'}>
            {label}
          </Text>
        </View>
      )}
    />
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
