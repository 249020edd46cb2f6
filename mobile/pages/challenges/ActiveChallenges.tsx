import type { ReactNode } from 'react';

export function ActiveChallenges(): ReactNode {
  return null;
}
