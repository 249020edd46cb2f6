import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { Text } from './Text';

/** The largest at which four options fit one row of a 360-point screen. */
const MAX_TEXT_SCALE = 1.2;

/** A single choice among two to four options, on the screen's background. */
export function SegmentedControl<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <RadioGroup
      {...props}
      className="flex-row flex-wrap rounded-tile bg-card px-1"
      optionClassName="grow py-1"
      renderOption={({ label }, isSelected) => (
        <View
          className={`min-h-9 items-center justify-center rounded-[10px] px-1 ${isSelected ? 'bg-primary' : 'bg-card'}`}>
          <Text
            variant="compactLabel"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            weight="semibold"
            color={isSelected ? 'onPrimary' : 'muted'}>
            {label}
          </Text>
        </View>
      )}
    />
  );
}
