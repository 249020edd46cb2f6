import type { ReactNode } from 'react';

export function PeopleSection(): ReactNode {
  return null;
}
