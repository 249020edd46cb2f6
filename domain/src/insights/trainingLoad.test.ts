import { expect, it } from 'vitest';

import { buildInsights, buildLastInsight } from '../../test/insightBuilders';

/** Returns one week for each of `weeklyMinutes`; 0 is a week without workouts. */
function buildWeeks(...weeklyMinutes: number[]) {
  return weeklyMinutes.map((minutes) => (minutes === 0 ? [] : [{ minutes }]));
}

it('leaves empty weeks out of the baseline', () => {
  expect(buildLastInsight(buildWeeks(20, 0, 40, 0, 33)).loadRatio).toBe(1.1);
});

it('has no ratio when only one of the four earlier weeks was active', () => {
  expect(buildLastInsight(buildWeeks(30, 30, 0, 0, 0, 30)).loadRatio).toBeNull();
});

it('has no ratio after weeks at effort 0', () => {
  expect(buildLastInsight([[{ effort: 0 }], [{ effort: 0 }], [{}]]).loadRatio).toBeNull();
});

it('counts down the weeks until the first ratio', () => {
  const insights = buildInsights(buildWeeks(30, 30, 30));

  expect(insights.map((insight) => insight.missingBaselineWeekCount)).toEqual([2, 1, 0]);
});

it('does not count an active week that is about to leave the baseline', () => {
  const insights = buildInsights(buildWeeks(30, 0, 0, 0, 30, 30, 30)).slice(3);

  expect(insights.map((insight) => insight.missingBaselineWeekCount)).toEqual([3, 2, 1, 0]);
});

it.each([
  [79, 'below'],
  [80, 'within'],
  [130, 'within'],
  [131, 'above'],
  [150, 'above'],
  [151, 'spike'],
])('classifies %i%% of the usual load as %s', (minutes, expectedStatus) => {
  expect(buildLastInsight(buildWeeks(100, 100, minutes)).loadStatus).toBe(expectedStatus);
});

it('sees no spike in a doubled week that adds under 20 points', () => {
  expect(buildLastInsight(buildWeeks(30, 30, 60)).loadStatus).toBe('above');
});

it('charts 12 weeks, including those without a report', () => {
  const { loadWeeks } = buildLastInsight(buildWeeks(30, 30));

  expect(loadWeeks.map((week) => week.hasReport)).toEqual([...Array(10).fill(false), true, true]);
});
