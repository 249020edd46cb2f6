import type { ReactNode } from 'react';

export function WorkoutReviewScreen(): ReactNode {
  return null;
}
