import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_PADDING } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useThemeColors } from '@/hooks/useThemeColors';

import { IconButton } from './IconButton';
import { Text } from './Text';

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

export interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called when the user closes the sheet. It must set `isOpen` to false. */
  onClose: () => void;
}

/** A bottom sheet as tall as its content. It renders outside its screen, so `useRoute` fails in it. */
export function Sheet({ isOpen, ...props }: PropsWithChildren<SheetProps>): ReactNode {
  // BottomSheetModal ignores `present` while it closes, so each opening mounts a new one.
  return isOpen && <OpenSheet {...props} />;
}

function OpenSheet({
  title,
  onClose,
  children,
}: PropsWithChildren<Omit<SheetProps, 'isOpen'>>): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useBackButton(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // The modal's portal keeps the content mounted during the closing animation.
    return () => modal?.dismiss();
  }, []);

  function handleDismiss(): void {
    const isMounted = modalRef.current !== null;
    if (isMounted) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      // Leaves a horizontal drag to a slider in the sheet.
      activeOffsetY={[-10, 10]}
      failOffsetX={[-10, 10]}
      topInset={insets.top}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: RADII.hero }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-5"
          style={{ paddingBottom: insets.bottom + SCREEN_PADDING }}>
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="section" className="flex-1">
              {title}
            </Text>
            <IconButton variant="raised" icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Hides its siblings, which are the app's screens, from VoiceOver. */
function SheetContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.45} />
  );
}
