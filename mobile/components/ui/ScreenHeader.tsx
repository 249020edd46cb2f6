import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Usually an `IconButton`. */
  action?: ReactNode;
}

/** The header of a pushed screen: Back, a centered title and one action. */
export function ScreenHeader({ title, action }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-11">{action}</View>
    </View>
  );
}

/** The header of a tab: a large title and one action. */
export function TabHeader({
  title,
  action,
  overline,
}: HeaderProps & { overline?: string }): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        {overline !== undefined && (
          <Text variant="label" color="muted">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}
