import { expect, test } from '../support/fixtures';

async function createFriends(app) {
  const maya = await app.createUser();
  const sam = await app.createUser({ email: 'sam@example.com', displayName: 'Sam Reyes' });
  await app.callApi(maya, 'POST', '/follows', { followeeId: sam.id });
  await app.callApi(sam, 'POST', '/follows', { followeeId: maya.id });
  await app.callApi(sam, 'PATCH', '/me', { pushToken: 'ios:sam' });
  return { maya, sam };
}

async function openPeople(app) {
  await app.openTab('Community');
  await app.chooseOption('People');
}

test('acceptance check 7: a nudge sends one push and disables the button', async ({
  app,
  page,
  server,
}) => {
  const { maya } = await createFriends(app);
  await app.openAs(maya);
  await openPeople(app);

  await app.getByRole('button', 'Nudge: Sam Reyes').dblclick();

  await expect(app.getByRole('button', 'Nudged: Sam Reyes')).toBeDisabled();
  await expect
    .poll(() => server.context.pushSender.sentPushes)
    .toMatchObject([{ token: 'ios:sam', title: 'Maya Chen nudged you' }]);
  await expect(app.getByText(/could not be synced/)).toBeHidden();

  await page.reload();
  await openPeople(app);
  await expect(app.getByRole('button', 'Nudged: Sam Reyes')).toBeDisabled();
});

test('a tapped nudge opens Start workout', async ({ app, page }) => {
  const { maya, sam } = await createFriends(app);
  await app.saveWorkout(maya, '2027-01-13');
  await app.openAs(maya);
  const tokenUpdate = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await app.pressButton('Notify me');
  await tokenUpdate;

  await app.callApi(sam, 'POST', '/nudges', { id: crypto.randomUUID(), toId: maya.id });
  await app.pressButton(/^Sam Reyes nudged you/);

  await expect(app.getByRole('heading', 'Start workout')).toBeVisible();
});

test('a person who is found and followed joins the leaderboard', async ({ app }) => {
  const zoe = await app.createUser({ email: 'zoe@example.com', displayName: 'Zoë Müller' });
  await app.saveWorkout(zoe, '2027-01-14');
  await app.openAs(await app.createUser());
  await openPeople(app);

  await app.fillField('Search people', 'zoe mul');
  await app.pressButton('Follow: Zoë Müller');
  await expect(app.getByRole('button', 'Following: Zoë Müller')).toBeVisible();
  await app.chooseOption('Leaderboard');

  await expect(app.getByRole('button', 'Zoë Müller, 1st, 12.0 points')).toBeVisible();
});

test('a blocked person leaves People and can be unblocked in Settings', async ({ app }) => {
  const { maya } = await createFriends(app);
  await app.openAs(maya);
  await openPeople(app);

  await app.pressButton(/^Sam Reyes/);
  await app.pressButton('More');
  await app.pressButton('Block this person');
  await app.pressButton('Block');
  await expect(app.getByRole('heading', 'Find your people')).toBeVisible();

  await app.openTab('Home');
  await app.pressButton('Profile');
  await app.pressButton('Settings');
  await app.pressButton('Blocked people');
  await app.pressButton('Unblock: Sam Reyes');
  await expect(app.getByRole('heading', 'Nobody is blocked')).toBeVisible();
});
