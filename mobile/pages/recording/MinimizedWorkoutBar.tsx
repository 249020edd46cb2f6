import type { ReactNode } from 'react';

export function MinimizedWorkoutBar(): ReactNode {
  return null;
}
