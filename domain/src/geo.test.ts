import { expect, it } from 'vitest';

import { calculateDistanceM, projectCoordinate } from './geo';

it('measures one degree of latitude as 111.195 km', () => {
  expect(calculateDistanceM({ lat: 50, lon: 8 }, { lat: 51, lon: 8 })).toBeCloseTo(111_195, 0);
});

it('projects a degree of longitude at 60° north to half its length at the equator', () => {
  expect(projectCoordinate({ lat: 60, lon: 11 }, { lat: 60, lon: 10 }).eastM).toBeCloseTo(
    55_597.5,
    0,
  );
});

it('projects the short way across the date line', () => {
  expect(projectCoordinate({ lat: 0, lon: -179.999 }, { lat: 0, lon: 179.999 }).eastM).toBeCloseTo(
    222.4,
    1,
  );
});
