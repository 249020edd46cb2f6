import type { ReactNode } from 'react';

export function FeedSection(): ReactNode {
  return null;
}
