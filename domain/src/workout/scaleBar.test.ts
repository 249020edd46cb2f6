import { expect, it } from 'vitest';

import { selectScaleBar } from './scaleBar';

it.each([
  [730, 'metric', { lengthM: 500, label: '500 m' }],
  [2400, 'metric', { lengthM: 2000, label: '2 km' }],
  [730, 'imperial', { lengthM: 609.6, label: '2,000 ft' }],
  [2400, 'imperial', { lengthM: 1609.344, label: '1 mi' }],
])('selects a round length within %i m in %s units', (maxLengthM, units, expectedBar) => {
  expect(selectScaleBar(maxLengthM, units)).toEqual(expectedBar);
});
