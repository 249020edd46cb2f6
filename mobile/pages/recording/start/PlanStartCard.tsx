import { formatPlanSummary } from '@exerta/domain/plan';
import type { Plan, PlanStep } from '@exerta/domain/schemas/plan';
import { useState, type ReactNode } from 'react';

import { PlanStepRow } from '@/components/PlanStepRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface PlanStartCardProps {
  plan: Plan;
  /** The steps of `plan` that the workout will follow. */
  steps: PlanStep[];
  onChangeFirstStep: (stepId: string) => void;
  onRemove: () => void;
}

export function PlanStartCard({
  plan,
  steps,
  onChangeFirstStep,
  onRemove,
}: PlanStartCardProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstStep] = steps;
  return (
    <Card>
      <ListRow
        icon="clipboard"
        iconColor="violetText"
        title={plan.title}
        subtitle={formatPlanSummary(steps)}
        accessory={
          <IconButton variant="raised" icon="close" label="Remove plan" onPress={onRemove} />
        }
      />
      <Text variant="label" weight="semibold" color="muted" className="-mb-2">
        Starting with
      </Text>
      {firstStep && <PlanStepRow step={firstStep} onPress={() => setIsSheetOpen(true)} />}
      <Sheet title="Start with" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {plan.steps.map((step) => (
          <PlanStepRow
            key={step.id}
            step={step}
            onPress={() => {
              setIsSheetOpen(false);
              onChangeFirstStep(step.id);
            }}
          />
        ))}
      </Sheet>
    </Card>
  );
}
