import { createQuantityTextSchema, formatQuantityText } from '@exerta/domain/quantityField';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { IntroCard } from '@/components/ui/IntroCard';
import { useSettings } from '@/hooks/useSettings';
import { useUser } from '@/hooks/useUser';

import { SettingsForm } from './SettingsForm';
import { getStrideField } from './strideField';

export function StrideScreen(): ReactNode {
  const { settings, updateSettings } = useSettings();
  const strideField = getStrideField(useUser().units);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        runningStrideM: createQuantityTextSchema(strideField, settings.runningStrideM),
        walkingStrideM: createQuantityTextSchema(strideField, settings.walkingStrideM),
      }),
    ),
    defaultValues: {
      runningStrideM: formatQuantityText(strideField, settings.runningStrideM),
      walkingStrideM: formatQuantityText(strideField, settings.walkingStrideM),
    },
  });
  const fieldProps = {
    control: form.control,
    inputMode: 'decimal',
    unit: strideField.unitSymbol,
  } as const;

  return (
    <SettingsForm
      title="Stride length"
      form={form}
      onSave={updateSettings}
      successMessage="Stride length saved.">
      <IntroCard
        icon="footsteps"
        title="For indoor distance"
        message="Without GPS, your distance is your steps times the length of one step."
      />
      <FormTextField {...fieldProps} name="runningStrideM" label="Running" />
      <FormTextField {...fieldProps} name="walkingStrideM" label="Walking and hiking" />
      <Banner
        icon="bulb"
        color="primaryText"
        title="Find yours"
        message="Take 10 steps at your usual pace, measure how far you went and divide by 10."
      />
    </SettingsForm>
  );
}
