import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface DialogProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  /** Called for Android's back button. */
  onRequestClose: () => void;
}

/** A centered question with its buttons as `children`. iOS shows only one dialog at a time. */
export function Dialog({
  icon,
  iconColor,
  title,
  message,
  onRequestClose,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}>
      <ScrollView
        className="bg-black/50"
        contentContainerClassName="grow items-center justify-center px-6 py-16">
        <View
          role="alertdialog"
          aria-label={title}
          className="w-full max-w-[340px] items-center gap-2 rounded-hero bg-card p-6">
          <IconTile icon={icon} color={iconColor} size={52} />
          <Text role="heading" variant="section" className="mt-1 text-center">
            {title}
          </Text>
          <Text color="muted" className="text-center">
            {message}
          </Text>
          <View className="mt-3 gap-2 self-stretch">{children}</View>
        </View>
      </ScrollView>
    </Modal>
  );
}
