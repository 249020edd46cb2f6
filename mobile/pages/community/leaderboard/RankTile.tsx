import type { ReactNode } from 'react';

export function RankTile(): ReactNode {
  return null;
}
