import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from '@/components/ui/ChipGroup';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';

interface OptionCardsProps<Value> extends ChoiceProps<Value> {
  options: readonly { value: Value; label: string; icon: IconName }[];
}

/** A single choice among full-width cards. */
export function OptionCards<Value>({
  label,
  options,
  value,
  onChange,
}: OptionCardsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="gap-3">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`flex-row items-center gap-3 rounded-card border-2 bg-card p-3.5 ${isSelected ? 'border-primary' : 'border-card'}`}>
            <IconTile icon={option.icon} />
            <Text variant="heading" className="flex-1">
              {option.label}
            </Text>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isSelected ? 'primaryText' : 'muted'}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
