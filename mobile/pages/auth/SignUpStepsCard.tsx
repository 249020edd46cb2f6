import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

export function SignUpStepsCard(): ReactNode {
  return (
    <Card title="After that">
      <ListRow
        icon="person"
        iconColor="zone1Text"
        title="Answer a few questions"
        subtitle="It takes about a minute"
      />
      <ListRow
        icon="pulse"
        iconColor="zone4Text"
        title="Get your own effort zones"
        subtitle="With or without a monitor"
      />
    </Card>
  );
}
