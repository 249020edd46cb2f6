import { AppState } from 'react-native';

import type { Unsubscribe } from './subscription';

/** Calls `listener` whenever the user returns to the app, also from a permission prompt. */
export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
