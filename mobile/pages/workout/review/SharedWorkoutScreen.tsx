import type { ReactNode } from 'react';

export function SharedWorkoutScreen(): ReactNode {
  return null;
}
