import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useScrollProps } from './useScrollProps';

/** Leaves room above the keyboard for a field's error and the screen's footer. */
const FOCUSED_FIELD_OFFSET = 140;

/** A screen's scrolling column of cards. It keeps the focused field above the keyboard. */
export function ScrollContent({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_OFFSET} {...useScrollProps(onRefresh)}>
      <View className="gap-3">{children}</View>
    </KeyboardAwareScrollView>
  );
}
