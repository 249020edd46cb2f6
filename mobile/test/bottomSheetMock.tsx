import { useImperativeHandle, useState } from 'react';

// The library's own mock shows a sheet's content while it is closed and never calls onDismiss.
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}

export {
  View as BottomSheetBackdrop,
  View as BottomSheetModalProvider,
  View as BottomSheetScrollView,
} from 'react-native';
