import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';

export function CoachTag(): ReactNode {
  return <Tag size="small" color="primaryText" label="Coach" />;
}
