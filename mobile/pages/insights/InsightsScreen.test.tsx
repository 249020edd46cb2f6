import { buildWorkout } from '@exerta/domain/test/builders';
import { buildInsights } from '@exerta/domain/test/insightBuilders';
import { screen } from '@testing-library/react-native';

import { fakeApi, stubRecentWorkouts } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakeServices';
import { pressButton, pressControl } from '@/test/interactions';
import { advanceTimers, renderApp, renderScreen, restartApp } from '@/test/renderApp';
import { stubInsights } from '@/test/stubInsights';

/** Last week, 28 December to 3 January, has 50 points and sets a target of 45. */
function stubLastWeek() {
  return stubInsights(buildInsights([[{ minutes: 100 }]]));
}

function renderInsightsTab(options = {}) {
  return renderScreen('Tabs', { screen: 'Insights' }, options);
}

it('announces the first report a week after a sign-up early on Monday', async () => {
  stubInsights([]);
  const createdAt = '2027-01-04T03:00:00-05:00';
  const services = createFakeServices();
  services.clock.setTime(createdAt);

  await renderInsightsTab({ user: { createdAt }, services });

  expect(screen.getByText(/^Monday 11 January at 0?6:00/)).toBeOnTheScreen();
});

it('shows this week’s points against the target of last week’s report', async () => {
  stubLastWeek();
  stubRecentWorkouts([buildWorkout()]);

  await renderInsightsTab();

  expect(screen.getByRole('progressbar', { name: /target/ })).toHaveAccessibilityValue({ now: 53 });
});

it('shows one error when nothing loads', async () => {
  fakeApi.onGet('/insights').reply(500);
  fakeApi.onGet('/workouts/recent').reply(500);

  await renderInsightsTab();

  expect(await screen.findAllByRole('button', { name: 'Retry' })).toHaveLength(1);
});

it('fetches a stale report again until it has been regenerated', async () => {
  const [insight] = stubLastWeek();
  insight.isStale = true;
  await renderInsightsTab();

  Object.assign(insight, { isStale: false, effortPoints: 74 });
  await advanceTimers(3000);

  expect(await screen.findByRole('button', { name: /74 points/ })).toBeOnTheScreen();
});

it('removes the link on Home once the report has been opened', async () => {
  stubLastWeek();
  await renderApp();
  await advanceTimers();

  await pressButton(/Your weekly report is ready/);
  await pressButton('Back');

  expect(screen.queryByText('Your weekly report is ready')).not.toBeOnTheScreen();
});

it('opens a report that was already seen after an offline launch', async () => {
  stubLastWeek();
  await renderScreen('InsightReport', { weekStart: '2026-12-28' });
  fakeApi.reset();
  fakeApi.onAny().networkError();
  await restartApp();

  await pressControl('tab', 'Insights');
  await pressButton(/^28 Dec – 3 Jan/);

  expect(screen.getByRole('heading', { name: 'Your starting point' })).toBeOnTheScreen();
});
