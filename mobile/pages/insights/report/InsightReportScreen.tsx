import type { ReactNode } from 'react';

export function InsightReportScreen(): ReactNode {
  return null;
}
