import type { ReactNode } from 'react';

export function RecentWorkouts(): ReactNode {
  return null;
}
