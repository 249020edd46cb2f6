import type { ReactNode } from 'react';

export function LiveWorkoutScreen(): ReactNode {
  return null;
}
