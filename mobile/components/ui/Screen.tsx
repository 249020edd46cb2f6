import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBanner } from '../SyncBanner';

interface ScreenProps {
  header: ReactNode;
  /** Pinned to the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** False on a screen that shows no server data. */
  hasSyncBanner?: boolean;
}

/** The frame of every screen. `children` is usually a `ScrollContent` or a `PagedList`. */
export function Screen({
  header,
  footer,
  hasSyncBanner = true,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="gap-3 px-5 py-3">
        {header}
        {hasSyncBanner && <SyncBanner />}
      </View>
      <View className="flex-1">{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 bg-background px-5 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
