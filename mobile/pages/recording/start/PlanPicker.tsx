import { formatPlanSummary } from '@exerta/domain/plan';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePlans } from '@/hooks/usePlans';

interface PlanPickerProps {
  hasSelection: boolean;
  onSelect: (planId: string) => void;
}

/** Renders nothing for a user who owns no plan. */
export function PlanPicker({ hasSelection, onSelect }: PlanPickerProps): ReactNode {
  const { data: plans = [], hasNextPage, loadNextPage } = usePlans();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (plans.length === 0) return null;
  return (
    <>
      {!hasSelection && (
        <Card>
          <ListRow
            icon="clipboard"
            iconColor="violetText"
            title="Follow a plan"
            subtitle="A target for every step"
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      )}
      <Sheet title="Choose a plan" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {plans.map(({ id, title, steps }) => (
          <ListRow
            key={id}
            icon="clipboard"
            iconColor="violetText"
            title={title}
            subtitle={formatPlanSummary(steps)}
            onPress={() => {
              setIsSheetOpen(false);
              onSelect(id);
            }}
          />
        ))}
        {hasNextPage && <Button variant="raised" label="Show more" onPress={loadNextPage} />}
      </Sheet>
    </>
  );
}
