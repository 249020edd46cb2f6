import { expect, it } from 'vitest';

import { formatReading, listRecordedMetrics, selectInitialMetric } from './metrics';

const measuredSeries = { effort: [50, 60], hr: [124, 136], speedMps: [3, 4], altM: [null, null] };
const estimatedSeries = { effort: [50, 50], hr: [null, null], speedMps: [3, 4], altM: [9, 9] };

it('lists only the metrics that both workouts recorded', () => {
  expect(listRecordedMetrics([measuredSeries, estimatedSeries])).toEqual(['effort', 'speedMps']);
});

it('starts a measured workout on effort', () => {
  expect(selectInitialMetric(measuredSeries)).toBe('effort');
});

it('starts an estimated workout on speed', () => {
  expect(selectInitialMetric(estimatedSeries)).toBe('speedMps');
});

it('formats the speed of a ride as speed, not as pace', () => {
  expect(formatReading('speedMps', 10, { type: 'cycle', units: 'imperial' })).toBe('22.4 mph');
});
