import type { ReactNode } from 'react';

export function StartWorkoutScreen(): ReactNode {
  return null;
}
