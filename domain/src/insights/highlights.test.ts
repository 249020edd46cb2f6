import { expect, it } from 'vitest';

import { listHighlights } from './highlights';
import { buildLastInsight } from '../../test/insightBuilders';

function listWeekHighlights(weeks, units = 'metric') {
  const { records, weekWorkouts } = buildLastInsight(weeks);
  return listHighlights(records, weekWorkouts, units);
}

it('lists the hardest and the longest workout', () => {
  expect(listWeekHighlights([[{ effort: 80 }, { dayIndex: 6, minutes: 90 }]])).toMatchObject([
    { title: 'Hardest workout', subtitle: 'Park loop · Monday · effort 80' },
    { title: 'Longest workout', subtitle: 'Park loop · Sunday · 1h 30m' },
  ]);
});

it('lists a workout that is both once', () => {
  expect(listWeekHighlights([[{}, { effort: 80, minutes: 90 }]])).toMatchObject([
    { title: 'Hardest and longest' },
  ]);
});

it('describes a distance record in the user’s units', () => {
  const [record] = listWeekHighlights([[{ distanceM: 4828 }], [{ distanceM: 8047 }]], 'imperial');

  expect(record.subtitle).toBe('5.0 mi · previous best 3.0 mi');
});
