import type { ReactNode } from 'react';

export function ManualLogScreen(): ReactNode {
  return null;
}
