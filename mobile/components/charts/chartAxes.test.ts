import { buildTimeTicks, buildValueAxis } from './chartAxes';

function listLabels(ticks) {
  return ticks.map((tick) => tick.label);
}

it.each([
  ['speedMps', 'run', 'metric', { min: 2.5, max: 4 }, ['6:30', '5:15', '4:15']],
  ['speedMps', 'run', 'imperial', { min: 2.5, max: 4 }, ['10:30', '8:15', '6:45']],
  ['speedMps', 'cycle', 'metric', { min: 0, max: 10 }, ['0', '10', '20', '30']],
  ['speedMps', 'cycle', 'imperial', { min: 0, max: 10 }, ['0', '5', '10', '15', '20']],
  ['altM', 'hike', 'metric', { min: 100, max: 400 }, ['100', '200', '300', '400']],
  [
    'altM',
    'hike',
    'imperial',
    { min: 100, max: 400 },
    ['400', '600', '800', '1,000', '1,200', '1,400'],
  ],
])('labels the %s axis of a %s in %s units', (metric, type, units, extent, expectedLabels) => {
  expect(listLabels(buildValueAxis(metric, extent, { type, units }).ticks)).toEqual(expectedLabels);
});

it('gives a constant value an axis with a height', () => {
  const axis = buildValueAxis('hr', { min: 120, max: 120 }, { type: 'run', units: 'metric' });

  expect(axis).toMatchObject({ min: 115, max: 125 });
});

it.each([
  [60, ['0', '1 min']],
  [2530, ['0', '10', '20', '30', '40 min']],
  [86_400, ['0', '6', '12', '18', '24 h']],
])('labels a time axis of %i seconds', (durationSec, expectedLabels) => {
  expect(listLabels(buildTimeTicks(durationSec))).toEqual(expectedLabels);
});
