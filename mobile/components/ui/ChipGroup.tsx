import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { Text } from './Text';

export type { ChoiceProps };

const SELECTED_STYLES = {
  primary: { fillClassName: 'bg-primary', textColor: 'onPrimary' },
  /** Under a `SegmentedControl`, with which a second primary fill would compete. */
  neutral: { fillClassName: 'bg-text', textColor: 'background' },
} as const;

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  variant?: keyof typeof SELECTED_STYLES;
  isScrollable?: boolean;
}

/** A single choice among chips, which wrap or, with `isScrollable`, scroll to the screen's edges. */
export function ChipGroup<Value>({
  variant = 'primary',
  isScrollable = false,
  ...props
}: ChipGroupProps<Value>): ReactNode {
  const { fillClassName, textColor } = SELECTED_STYLES[variant];
  const chips = (
    <RadioGroup
      {...props}
      className="flex-row flex-wrap gap-x-1.5"
      optionClassName="min-h-11 min-w-11 justify-center"
      renderOption={({ label }, isSelected) => (
        <View
          className={`items-center rounded-full px-3 py-2 ${isSelected ? fillClassName : 'bg-text/[0.07]'}`}>
          <Text variant="compactLabel" weight="semibold" color={isSelected ? textColor : 'text'}>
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
