import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useThemeColors();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.muted, true: colors.primary }}
          thumbColor={colors.white}
        />
      }
    />
  );
}
