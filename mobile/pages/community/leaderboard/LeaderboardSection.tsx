import type { ReactNode } from 'react';

export function LeaderboardSection(): ReactNode {
  return null;
}
