import { IconButton } from '@exerta/mobile/components/ui/IconButton';
import { ListRow } from '@exerta/mobile/components/ui/ListRow';
import { FLOATING_SHADOW } from '@exerta/mobile/constants/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { bannerStore, dismissBanner, tapPush } from './simulatedNotifier';

/** Stands in for the banner with which the phone shows a push. */
export function PushBanner(): ReactNode {
  const { push } = useStore(bannerStore);
  if (!push) return null;
  return (
    <View
      role="alert"
      aria-label="Push notification"
      className="absolute inset-x-2 top-16 flex-row items-center rounded-card border border-border bg-card py-3 pl-3"
      style={FLOATING_SHADOW}>
      <View className="flex-1">
        <ListRow
          icon="notifications"
          title={push.title}
          subtitle={push.body}
          accessory={null}
          onPress={() => tapPush(push)}
        />
      </View>
      <IconButton
        variant="plain"
        icon="close"
        label="Dismiss notification"
        onPress={dismissBanner}
      />
    </View>
  );
}
