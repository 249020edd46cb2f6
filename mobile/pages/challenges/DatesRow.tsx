import type { ChallengeWindow } from '@exerta/domain/schemas/challenge';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useClock';

import { formatWindow } from './challengeDates';

export function DatesRow({ window }: { window: ChallengeWindow }): ReactNode {
  return (
    <ListRow
      icon="calendar"
      title={formatWindow(window, useToday())}
      subtitle="Workouts on these days count, even from before you join"
    />
  );
}
