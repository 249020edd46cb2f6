import type { LineStyle } from '@/components/charts/chartLayout';

import type { ComparisonSide } from './useComparison';

/** The dashes tell the two workouts apart without color. */
export const LINE_STYLES: Record<ComparisonSide, LineStyle> = {
  first: { color: 'primaryText' },
  second: { color: 'violetText', dashArray: [4, 6] },
};
