import type { QuantityField } from '@exerta/domain/quantityField';
import type { Units } from '@exerta/domain/units';

import { STRIDE_M_RANGE } from '@/store/settings';

const STRIDE_UNITS = {
  metric: { unitSymbol: 'cm', unitSize: 0.01 },
  imperial: { unitSymbol: 'in', unitSize: 0.0254 },
};

export function getStrideField(units: Units): QuantityField {
  return { description: 'a stride', range: STRIDE_M_RANGE, ...STRIDE_UNITS[units] };
}
