import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { RadioGroup, type ChoiceProps } from '@/components/ui/RadioGroup';
import { Text } from '@/components/ui/Text';

/** A single choice among full-width cards. */
export function OptionCards<Value>(props: ChoiceProps<Value, { icon: IconName }>): ReactNode {
  return (
    <RadioGroup
      {...props}
      className="gap-3"
      renderOption={({ label, icon }, isSelected) => (
        <View
          className={`flex-row items-center gap-3 rounded-card border-2 bg-card p-3.5 ${isSelected ? 'border-primary' : 'border-card'}`}>
          <IconTile icon={icon} />
          <Text variant="heading" className="flex-1">
            {label}
          </Text>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'primaryText' : 'muted'}
          />
        </View>
      )}
    />
  );
}
