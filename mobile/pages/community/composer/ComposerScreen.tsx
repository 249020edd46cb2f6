import type { ReactNode } from 'react';

export function ComposerScreen(): ReactNode {
  return null;
}
