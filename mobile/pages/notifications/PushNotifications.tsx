import type { ReactNode } from 'react';

export function PushNotifications(): ReactNode {
  return null;
}
