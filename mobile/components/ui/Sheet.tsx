import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_PADDING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called once the sheet has closed, whether the user or `isOpen` closed it. */
  onClose: () => void;
}

/** A bottom sheet as tall as its content. It renders outside its screen, so `useRoute` fails in it. */
export function Sheet({
  title,
  isOpen,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) {
      if (isPresentedRef.current) modalRef.current?.dismiss();
      return;
    }
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modalRef.current?.present();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      backdropComponent={SheetBackdrop}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: RADII.hero }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
      onDismiss={() => {
        isPresentedRef.current = false;
        onClose();
      }}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          className="gap-3 px-5"
          style={{ paddingBottom: insets.bottom + SCREEN_PADDING }}>
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="section" className="flex-1">
              {title}
            </Text>
            <IconButton
              variant="raised"
              icon="close"
              label="Close"
              onPress={() => modalRef.current?.dismiss()}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.45} />
  );
}
