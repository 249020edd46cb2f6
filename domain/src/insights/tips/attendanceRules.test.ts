import { describe, expect, it } from 'vitest';

import { buildLastInsight, listTipWeekIndexes } from '../../../test/insightBuilders';

describe('empty_week', () => {
  it('has no cooldown', () => {
    expect(listTipWeekIndexes([[{}], [], []], 'empty_week')).toEqual([1, 2]);
  });

  it('invites a first workout', () => {
    expect(buildLastInsight([[]]).tipTitle).toBe('Start with ten minutes');
  });

  it('recalls the points of the week before', () => {
    expect(buildLastInsight([[{}], []]).tip).toContain('15 points the week before');
  });

  it('counts the weeks off', () => {
    expect(buildLastInsight([[{ dayIndex: 6 }], [], [], []]).tip).toContain('After 3 weeks off');
  });
});

it('gives first_week to the week of the first workout', () => {
  expect(listTipWeekIndexes([[], [{}], [{}]], 'first_week')).toEqual([1]);
});

describe('resumed_after_inactivity', () => {
  const RESUMED_WEEKS = [[{ minutes: 120 }], [], [{ dayIndex: 1 }]];

  it('applies after 14 days without a workout', () => {
    expect(buildLastInsight(RESUMED_WEEKS)).toMatchObject({
      tipCode: 'resumed_after_inactivity',
      tip: expect.stringContaining('15 points after 14 days away'),
    });
  });

  it('does not apply after 13 days', () => {
    expect(listTipWeekIndexes([[{}], [], [{}]], 'resumed_after_inactivity')).toEqual([]);
  });

  it('limits the next target to the week’s points', () => {
    expect(buildLastInsight(RESUMED_WEEKS).nextTarget).toBe(15);
  });

  it('does not advise holding a load above the usual range', () => {
    const { tip } = buildLastInsight([[{}], [{}], [], [], [{ minutes: 120 }]]);

    expect(tip).toContain('follow it with a lighter week');
  });

  it('is cleared by a second active week', () => {
    expect(buildLastInsight([...RESUMED_WEEKS, [{}]]).followUp.isCleared).toBe(true);
  });

  it('is not cleared by an empty week', () => {
    expect(buildLastInsight([...RESUMED_WEEKS, []]).followUp.isCleared).toBe(false);
  });
});
