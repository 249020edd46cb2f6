import { buildManualUpload } from '@exerta/domain/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';
import { buildPost, OWN_AUTHOR } from '@/test/buildPost';
import { fakeApi } from '@/test/fakeApi';
import { stubWorkoutApi } from '@/test/fakeWorkoutApi';
import { stubFeed } from '@/test/feed';
import { fillField, pressButton } from '@/test/interactions';
import { advanceTimers, renderScreen, restartApp } from '@/test/renderApp';

beforeEach(() => stubFeed([]));

async function openComposer(params?) {
  act(() => navigationRef.navigate('Composer', params));
  await advanceTimers();
}

function countPhotos() {
  return screen.queryAllByRole('button', { name: /^Remove photo/ }).length;
}

it('explains why an empty draft is not posted', async () => {
  await renderScreen('Composer');

  await pressButton('Post');

  expect(screen.getByText('Write something, or add a photo or a workout.')).toBeOnTheScreen();
});

it('counts the characters of a text over the limit', async () => {
  await renderScreen('Composer');

  await fillField('Post text', '🔥'.repeat(1001));

  expect(screen.getByText('1,001 / 1,000')).toBeOnTheScreen();
  expect(screen.getByText('A post can have at most 1,000 characters.')).toBeOnTheScreen();
});

it('adds a shared image to the draft from before a restart', async () => {
  const services = await renderScreen('Composer');
  await fillField('Post text', 'Half written');
  await pressButton(/Add photos/);

  await restartApp(services);
  await openComposer({ imageUri: 'report.png' });

  expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Half written');
  expect(countPhotos()).toBe(2);
});

it('adds a shared image to a full draft only after a photo is removed', async () => {
  const { photos } = await renderScreen('Composer');
  photos.pickedUris = ['1', '2', '3', '4'];
  await pressButton(/Add photos/);
  await openComposer({ imageUri: 'report' });

  await pressButton('Remove photo 2');

  expect([...photos.storedFileNames]).toEqual(['1', '3', '4', 'report']);
});

it('keeps the draft’s workout when another one is shared', async () => {
  const [first, second] = ['Canal loop', 'Long run'].map((title) => buildManualUpload({ title }));
  stubWorkoutApi([first, second]);
  await renderScreen('Composer', { workoutId: first.id });

  await openComposer({ workoutId: second.id });

  expect(screen.getByText('Canal loop')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Replace' })).toBeOnTheScreen();
});

it('publishes a refused post with its text and photo on Retry', async () => {
  fakeApi.onPost('/media').replyOnce(413, { code: 'too_large', message: 'Too large.' });
  fakeApi.onPost('/media').replyOnce(201, { url: 'photo-url' });
  fakeApi.onPost('/posts').reply(201, buildPost({ author: OWN_AUTHOR }));
  await renderScreen('Composer');
  await fillField('Post text', 'Summit');
  await pressButton(/Add photos/);
  await pressButton('Post');

  await pressButton('Retry');

  const sentPost = JSON.parse(fakeApi.history.post.at(-1).data);
  expect(sentPost).toMatchObject({ kind: 'photo', text: 'Summit', photoUrls: ['photo-url'] });
});

it('publishes one post for a double tap', async () => {
  fakeApi.onPost('/posts').reply(201, buildPost({ author: OWN_AUTHOR }));
  await renderScreen('Composer');
  await fillField('Post text', 'Summit');

  fireEvent.press(screen.getByRole('button', { name: 'Post' }));
  await pressButton('Post');

  expect(fakeApi.history.post).toHaveLength(1);
});

it('disables Post in a reopened composer while a photo is still being stored', async () => {
  const { photos } = await renderScreen('Composer');
  photos.storePhoto = () => new Promise(() => {});
  await pressButton(/Add photos/);

  await pressButton('Back');
  await openComposer();

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});
