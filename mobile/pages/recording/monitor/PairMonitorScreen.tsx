import type { ReactNode } from 'react';

export function PairMonitorScreen(): ReactNode {
  return null;
}
