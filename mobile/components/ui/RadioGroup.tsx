import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from './Pressable';

export interface ChoiceProps<Value, Details = unknown> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ({ value: Value; label: string } & Details)[];
  value: Value;
  onChange: (value: Value) => void;
}

interface RadioGroupProps<Value, Details> extends ChoiceProps<Value, Details> {
  className: string;
  optionClassName?: string;
  renderOption: (option: { label: string } & Details, isSelected: boolean) => ReactNode;
}

/** A single choice without a look of its own. */
export function RadioGroup<Value, Details>({
  label,
  options,
  value,
  onChange,
  className,
  optionClassName,
  renderOption,
}: RadioGroupProps<Value, Details>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className={className}>
      {options.map((option) => (
        <Pressable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={optionClassName}>
          {renderOption(option, option.value === value)}
        </Pressable>
      ))}
    </View>
  );
}
