import { TEST_USER_ID } from '@exerta/domain/test/builders';
import { buildChallenge, buildEntry } from '@exerta/domain/test/challengeBuilders';
import { screen, userEvent } from '@testing-library/react-native';

import { fakeApi } from '@/test/fakeApi';
import { pressButton } from '@/test/interactions';
import { renderApp, renderScreen, restartApp } from '@/test/renderApp';

const CHALLENGE = buildChallenge({ entry: buildEntry(1199) });
const CHALLENGE_URL = `/challenges/${CHALLENGE.id}`;

beforeEach(() => {
  fakeApi.onGet('/challenges').reply(200, { items: [CHALLENGE], nextCursor: null });
});

it('opens a challenge from Home after an offline launch', async () => {
  await renderApp();
  fakeApi.reset();
  fakeApi.onAny().networkError();
  await restartApp();

  await pressButton('Hard twenty, 19 of 20 min at effort 70+, 5 days left');

  expect(screen.getByText('1 min to go')).toBeOnTheScreen();
});

it('says so when a listed challenge no longer exists', async () => {
  fakeApi.onGet(CHALLENGE_URL).reply(404, { code: 'not_found', message: 'It is gone.' });
  await renderApp();

  await pressButton(/^Hard twenty/);

  expect(screen.getByText('It is gone.')).toBeOnTheScreen();
});

it('shows why a join was refused', async () => {
  fakeApi.onGet(CHALLENGE_URL).reply(200, { ...CHALLENGE, entry: null });
  fakeApi.onPost().reply(409, { code: 'challenge_ended', message: 'This challenge has ended.' });
  await renderScreen('Challenge', { challengeId: CHALLENGE.id });

  await pressButton('Join Hard twenty');

  expect(await screen.findByText('This challenge has ended.')).toBeOnTheScreen();
});

it('lets the creator delete a challenge after confirming', async () => {
  const creator = { id: TEST_USER_ID, displayName: 'Maya Chen', isCoach: false };
  fakeApi.onGet(CHALLENGE_URL).reply(200, { ...CHALLENGE, isPublic: false, creator });
  fakeApi.onDelete(CHALLENGE_URL).reply(204);
  await renderScreen('Challenge', { challengeId: CHALLENGE.id });

  await pressButton('Delete challenge');
  await pressButton('Delete');

  expect(fakeApi.history.delete).toMatchObject([{ url: CHALLENGE_URL }]);
});

it('sends the same challenge again when a failed create is retried', async () => {
  fakeApi.onPost('/challenges').networkError();
  await renderScreen('NewChallenge');
  await userEvent.paste(screen.getByLabelText('Title'), 'Lunch club');

  await pressButton('Create and join');
  await pressButton('Create and join');

  const [firstBody, secondBody] = fakeApi.history.post.map(({ data }) => JSON.parse(data));
  expect(secondBody).toMatchObject({ id: firstBody.id, title: 'Lunch club' });
});

it('keeps an edit that follows a create whose join failed', async () => {
  let storedChallenge;
  fakeApi.onPost('/challenges').reply(({ data }) => [200, (storedChallenge ??= JSON.parse(data))]);
  fakeApi.onPost(/entries$/).networkError();
  fakeApi.onDelete().reply(() => {
    storedChallenge = undefined;
    return [204];
  });
  await renderScreen('NewChallenge');
  await userEvent.paste(screen.getByLabelText('Title'), 'Lunch club');
  await pressButton('Create and join');

  await userEvent.paste(screen.getByLabelText('Title'), 'Dawn club');
  await pressButton('Create and join');

  expect(storedChallenge.title).toBe('Dawn club');
});
