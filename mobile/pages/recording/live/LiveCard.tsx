import type { PropsWithChildren, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';

import { useIsCompact } from './useIsCompact';

const COMPACT_SPACING = { paddingVertical: 10, rowGap: 6 };
const REGULAR_SPACING = { paddingVertical: 14, rowGap: 10 };

export function LiveCard({ children }: PropsWithChildren): ReactNode {
  return <Card style={useIsCompact() ? COMPACT_SPACING : REGULAR_SPACING}>{children}</Card>;
}
