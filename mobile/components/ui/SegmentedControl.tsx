import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { Text } from './Text';

/** A single choice among two to four options, on the screen's background. */
export function SegmentedControl<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <RadioGroup
      {...props}
      className="flex-row flex-wrap rounded-tile bg-card px-1"
      optionClassName="grow py-1"
      renderOption={({ label }, isSelected) => (
        <View
          className={`min-h-9 items-center justify-center rounded-[10px] px-2 ${isSelected ? 'bg-primary' : 'bg-card'}`}>
          <Text variant="label" weight="semibold" color={isSelected ? 'onPrimary' : 'muted'}>
            {label}
          </Text>
        </View>
      )}
    />
  );
}
