import type { ReactNode } from 'react';

export function UnreadReportCard(): ReactNode {
  return null;
}
