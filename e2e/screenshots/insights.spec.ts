import { TEST_LOGINS } from '@exerta/dev/seed/testLogins';

import { expect, test } from './fixtures';

async function openLatestReport(app, user) {
  await app.openAs(user);
  await app.pressButton(/^Your weekly report is ready/);
  await expect(app.getByRole('heading', 'Day by day')).toBeVisible();
}

/** Scrolls the card that has the heading `title` to the top of the screen. */
function scrollToCard(app, title: string) {
  return app.getByRole('heading', title).evaluate((heading) => {
    heading.style.scrollMarginTop = '18px';
    heading.scrollIntoView();
  });
}

test('Insights tab', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app.openTab('Insights');
  await expect(app.getByRole('button', /^4 – 10 January/)).toBeVisible();
  await captureScreen('insights');

  await app.openAs(TEST_LOGINS.newcomer);
  await app.openTab('Insights');
  await expect(app.getByText('Your first report arrives')).toBeVisible();
  await captureScreen('insights-empty');
});

test('Weekly report', async ({ app, captureScreen }) => {
  await openLatestReport(app, TEST_LOGINS.runner);
  await captureScreen('report');

  await scrollToCard(app, 'By activity');
  await captureScreen('report-days');

  await scrollToCard(app, 'Training load');
  await captureScreen('report-load');

  await scrollToCard(app, 'Pace at the same effort');
  await captureScreen('report-pace');

  await scrollToCard(app, 'Highlights');
  await captureScreen('report-highlights');

  await app.pressButton('About: Training load');
  await captureScreen('report-info');
  await app.pressButton('Close');

  await app.pressButton(/^Tuesday:/);
  await captureScreen('report-day');
  await app.pressButton('Close');

  await app.pressButton('Share this week');
  await captureScreen('report-share');
  await app.pressButton('Close');

  await app.pressButton(/^Week of 30 November/);
  await expect(app.getByText('Time for an easier week')).toBeVisible();
  await captureScreen('report-load-spike');
});

test('Weekly reports of a beginner', async ({ app, captureScreen }) => {
  await openLatestReport(app, TEST_LOGINS.beginner);
  await scrollToCard(app, 'Time in zones');
  await captureScreen('report-beginner');

  await app.pressButton(/^Week of 2 November/);
  await expect(app.getByText('A quiet week, with no workouts.')).toBeVisible();
  await captureScreen('report-empty-week');

  await app.pressButton(/^Week of 21 September/);
  await expect(app.getByText('Your starting point')).toBeVisible();
  await captureScreen('report-first-week');

  await scrollToCard(app, 'Day by day');
  await captureScreen('report-first-week-load');
});
