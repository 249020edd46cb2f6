import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider as GluestackToastProvider } from '@gluestack-ui/toast';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/api/errors';
import { FLOATING_SHADOW } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', durationMs: 3500 },
  error: { icon: 'alert-circle', durationMs: 6000 },
} as const;
type ToastKind = keyof typeof TOAST_KINDS;

interface Toasts {
  showSuccess: (message: string) => void;
  /** Takes a message, or an error to explain. */
  showError: (error: unknown) => void;
}

// gluestack dismisses a toast only when it is given a presence component.
const useGluestackToast = createToastHook(ToastContainer, ToastContainer);

export function useToast(): Toasts {
  const { show, closeAll } = useGluestackToast();
  return useMemo(() => {
    function showToast(kind: ToastKind, message: string): void {
      closeAll();
      show({
        placement: 'top',
        duration: TOAST_KINDS[kind].durationMs,
        render: () => <Toast kind={kind} message={message} />,
      });
      AccessibilityInfo.announceForAccessibility(message);
    }
    return {
      showSuccess: (message) => showToast('success', message),
      showError: (error) =>
        showToast('error', typeof error === 'string' ? error : getErrorMessage(error)),
    };
  }, [show, closeAll]);
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <OverlayProvider>
      <GluestackToastProvider>{children}</GluestackToastProvider>
    </OverlayProvider>
  );
}

/** Lets touches through to the header under the toast. */
function ToastContainer({ children }: PropsWithChildren): ReactNode {
  return <View style={{ pointerEvents: 'none' }}>{children}</View>;
}

function Toast({ kind, message }: { kind: ToastKind; message: string }): ReactNode {
  const insets = useSafeAreaInsets();
  // gluestack applies the safe area on iOS only.
  const marginTop = 8 + (Platform.OS === 'ios' ? 0 : insets.top);
  return (
    <View
      role="alert"
      className="mx-5 flex-row items-center gap-2 rounded-card border border-border bg-card px-4 py-3"
      style={[FLOATING_SHADOW, { marginTop }]}>
      <Icon name={TOAST_KINDS[kind].icon} color={kind} />
      <Text weight="medium" className="shrink">
        {message}
      </Text>
    </View>
  );
}
