import type { ReactNode } from 'react';

export function ChallengesSection(): ReactNode {
  return null;
}
