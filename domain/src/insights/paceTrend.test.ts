import { expect, it } from 'vitest';

import { classifyPaceChange, listPaceWindows } from './paceTrend';
import { buildLastInsight, buildRunWeek, repeatWeek } from '../../test/insightBuilders';

it('compares the median pace of the last four weeks with that of the four before', () => {
  const weeks = [400, 360, 360, 350, 300, 340, 340, 400].map((pace) => buildRunWeek(pace));

  expect(buildLastInsight(weeks).paceTrend).toMatchObject({
    effort: 60,
    paceSecPerKm: expect.closeTo(340),
    priorPaceSecPerKm: expect.closeTo(360),
  });
});

it('dates the two windows back from the end of the reported week', () => {
  const { paceTrend, weekStart } = buildLastInsight(repeatWeek(8, buildRunWeek(360)));

  expect(listPaceWindows(paceTrend, weekStart)).toMatchObject([
    { startDate: '2026-11-09', endDate: '2026-12-06' },
    { startDate: '2026-12-07', endDate: '2027-01-03' },
  ]);
});

it('needs three runs for a pace', () => {
  expect(buildLastInsight(repeatWeek(2, buildRunWeek(360))).paceTrend).toMatchObject({
    paceSecPerKm: null,
    missingRunCount: 1,
  });
});

it('keeps only the runs within 3 of the median effort', () => {
  const weeks = [56, 57, 60, 63, 64].map((effort) => buildRunWeek(360, { effort }));

  expect(buildLastInsight(weeks).paceTrend.runs).toHaveLength(3);
});

it.each([
  ['a walk', { type: 'walk' }],
  ['an indoor run', { indoor: true }],
  ['an estimated run', { isMeasured: false }],
  ['a run of 19 minutes', { minutes: 19 }],
  ['a run without a distance', { distanceM: null }],
  ['a run with 15 m of climb per km', { elevGainM: 75 }],
  [
    'a run that is 89% measured',
    {
      segments: [
        { durationSec: 1780, effort: 60 },
        { durationSec: 220, effort: null },
      ],
    },
  ],
])('ignores %s', (_, options) => {
  expect(buildLastInsight([buildRunWeek(360, options)]).paceTrend).toBeNull();
});

it.each([
  [380, 'faster'],
  [381, 'steady'],
  [420, 'slower'],
])('classifies %i s per km after 400 as %s', (paceSecPerKm, expectedChange) => {
  expect(classifyPaceChange(paceSecPerKm, 400)).toBe(expectedChange);
});
