import type { ReactNode } from 'react';

export function BadgesScreen(): ReactNode {
  return null;
}
