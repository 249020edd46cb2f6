import { buildInsights, buildRunWeek, repeatWeek } from '@exerta/domain/test/insightBuilders';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';
import { fakeApi } from '@/test/fakeApi';
import { pressButton } from '@/test/interactions';
import { advanceTimers, renderScreen } from '@/test/renderApp';
import { stubInsights } from '@/test/stubInsights';

const LAST_WEEK = { weekStart: '2026-12-28' };

/** Opens the report of the last of `weeks`. */
async function renderReport(weeks, user = {}) {
  stubInsights(buildInsights(weeks));
  return renderScreen('InsightReport', LAST_WEEK, { user });
}

it('says what history a card still needs', async () => {
  await renderReport([buildRunWeek(360)]);

  expect(screen.getByText(/^2 more weeks with a workout/)).toBeOnTheScreen();
  expect(screen.getByText(/^2 more outdoor runs/)).toBeOnTheScreen();
});

it('shows a lifter without a monitor only the cards that apply', async () => {
  await renderReport([[{ type: 'strength' }]]);

  expect(screen.getByRole('heading', { name: '1 strength day' })).toBeOnTheScreen();
  expect(screen.queryByText(/Pace at|Peak efforts|active minutes|Distance/)).not.toBeOnTheScreen();
});

it('shows no totals for an empty week', async () => {
  await renderReport([[{}], []]);

  expect(screen.getByText('A quiet week, with no workouts.')).toBeOnTheScreen();
  expect(screen.queryByText('Calories')).not.toBeOnTheScreen();
});

it('names the week of the next target by its dates', async () => {
  await renderReport([[{}]]);

  expect(screen.getByText('Target for 4 – 10 January')).toBeOnTheScreen();
});

it('shows distance and pace in imperial units', async () => {
  await renderReport(repeatWeek(3, buildRunWeek(360)), { units: 'imperial' });

  expect(screen.getByRole('group', { name: 'Distance: 3.1 mi' })).toBeOnTheScreen();
  expect(screen.getByText('/mi at effort 60')).toBeOnTheScreen();
});

it('steps back from a week that fails to load', async () => {
  await renderReport(repeatWeek(2, [{}]));
  fakeApi.onGet('/insights/2026-12-21').networkError();

  await pressButton('Previous week');
  await pressButton('Next week');

  expect(navigationRef.getCurrentRoute().params).toEqual(LAST_WEEK);
});

it('opens a week from its training load bar', async () => {
  await renderReport(repeatWeek(3, [{}]));

  await pressButton('Week of 14 December');

  expect(screen.getByRole('heading', { name: 'Your starting point' })).toBeOnTheScreen();
});

it('opens a workout from the list of its day', async () => {
  await renderReport([[{ dayIndex: 1 }]]);

  await pressButton('Tuesday: 15.0 points');
  fireEvent.press(screen.getByText('Park loop'));

  expect(navigationRef.getCurrentRoute().name).toBe('WorkoutReview');
});

it('explains a figure in a sheet', async () => {
  await renderReport([[{}]]);

  await pressButton('About: Training load');

  expect(screen.getByText(/^Load is how much a week asked/)).toBeOnTheScreen();
});

it('sends the read state once the connection returns', async () => {
  const insights = stubInsights(buildInsights([[{}]]));
  fakeApi.onPut('/insights/2026-12-28/read').networkError();
  await renderScreen('InsightReport', LAST_WEEK);
  await advanceTimers();

  stubInsights(insights);
  await advanceTimers(2000);

  expect(insights[0].isRead).toBe(true);
});

it('passes the summary image to the share sheet', async () => {
  const { imageSharing } = await renderReport([[{}]]);

  await pressButton('Share this week');
  await pressButton('Other apps');

  expect(imageSharing.sharedImageUris).toEqual(['file:///cache/capture.png']);
});

it('leaves calories out of the summary image', async () => {
  await renderReport([[{}]]);

  await pressButton('Share this week');

  const sheet = within(screen.getByLabelText('Share your week'));
  expect(sheet.queryByText(/calories|kcal/i)).not.toBeOnTheScreen();
});
