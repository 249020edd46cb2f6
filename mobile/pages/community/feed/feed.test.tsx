import { buildWorkout } from '@exerta/domain/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildComment, buildPost, COACH, OWN_AUTHOR } from '@/test/buildPost';
import { fakeApi, stubRecentWorkouts } from '@/test/fakeApi';
import { openFeed, stubFeed } from '@/test/feed';
import { fillField, pressButton } from '@/test/interactions';
import { renderApp, restartApp } from '@/test/renderApp';

const POST_URL = `/posts/${buildPost().id}`;
const COMMENTS_URL = `${POST_URL}/comments`;

async function renderFeed(post = buildPost()) {
  stubFeed([post]);
  await renderApp();
  await openFeed();
}

function disconnectServer() {
  fakeApi.reset();
  fakeApi.onAny().networkError();
}

async function sendComment(text) {
  await fillField('Comment', text);
  await pressButton('Send');
}

describe('a like', () => {
  it('counts once after the server has acknowledged it', async () => {
    fakeApi.onPost(`${POST_URL}/likes`).reply(204);
    await renderFeed(buildPost({ likeCount: 2 }));

    await pressButton('Like, 2 likes');

    expect(screen.getByRole('button', { name: 'Unlike, 3 likes' })).toBeOnTheScreen();
  });

  it('stays pending after an offline restart', async () => {
    await renderFeed();
    disconnectServer();
    await pressButton('Like, 0 likes');

    await restartApp();
    await openFeed();

    expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});

describe('a comment', () => {
  beforeEach(async () => {
    await renderFeed();
    await pressButton('0 comments');
  });

  it('is counted and shown as pending while offline', async () => {
    disconnectServer();

    await sendComment('Enjoy it');

    expect(screen.getByText('Enjoy it')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1 comment' })).toBeOnTheScreen();
  });

  it('is added once for a double tap', async () => {
    disconnectServer();
    await fillField('Comment', 'Enjoy it');

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await pressButton('Send');

    expect(screen.getAllByText('Enjoy it')).toHaveLength(1);
  });

  it('stays counted when an earlier unsent comment is deleted', async () => {
    disconnectServer();
    await sendComment('First');
    await sendComment('Second');

    fireEvent.press(screen.getAllByRole('button', { name: 'Comment options' })[0]);
    await pressButton('Delete comment');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: '1 comment' })).toBeOnTheScreen();
  });

  it('does not hide the server’s newer count while it is unsent', async () => {
    fakeApi.onPost(COMMENTS_URL).reply(400);
    await sendComment('Enjoy it');
    await pressButton('Back');
    stubFeed([buildPost({ commentCount: 5 })]);

    await pressButton('1 comment');

    expect(screen.getByRole('button', { name: '5 comments' })).toBeOnTheScreen();
  });

  it('stays in the list when the server puts it on a later page', async () => {
    const comment = buildComment({ text: 'Enjoy it' });
    const firstPage = { items: [buildComment({ id: 'earlier' })], nextCursor: 'next' };
    const lastPage = { items: [comment], nextCursor: null };
    fakeApi.onPost(COMMENTS_URL).reply(201, comment);
    fakeApi.onGet(COMMENTS_URL).reply(({ params }) => [200, params.cursor ? lastPage : firstPage]);

    await sendComment('Enjoy it');

    expect(screen.getByText('Enjoy it')).toBeOnTheScreen();
  });

  it('names the limit when it is too long', async () => {
    await fillField('Comment', 'a'.repeat(501));

    expect(screen.getByText('A comment can have at most 500 characters.')).toBeOnTheScreen();
  });
});

it('says that an opened post has since been deleted', async () => {
  await renderFeed();
  fakeApi.onGet(POST_URL).reply(404);

  await pressButton('0 comments');

  expect(await screen.findByText('This post isn’t available')).toBeOnTheScreen();
});

it('hides a post that is deleted offline', async () => {
  await renderFeed(buildPost({ author: OWN_AUTHOR }));
  disconnectServer();

  await pressButton('Post options');
  await pressButton('Delete post');
  await pressButton('Delete');

  expect(screen.getByText('Training is better together')).toBeOnTheScreen();
});

it('shows no maximum effort for an estimated workout', async () => {
  const workout = buildWorkout({ durationSec: 1800 });

  await renderFeed(buildPost({ workoutId: workout.id, workout }));

  expect(screen.getByLabelText('Time: 30:00')).toBeOnTheScreen();
  expect(screen.queryByText('Max effort')).toBeNull();
});

it('hides the post of a workout that is deleted offline', async () => {
  const workout = buildWorkout({ title: 'Canal loop' });
  stubRecentWorkouts([workout]);
  await renderFeed(buildPost({ author: OWN_AUTHOR, workoutId: workout.id, workout }));
  disconnectServer();

  await pressButton(/Canal loop/);
  await pressButton('Workout options');
  await pressButton('Delete workout');
  await pressButton('Delete');

  expect(await screen.findByText('Training is better together')).toBeOnTheScreen();
});

it('reports another person’s post with the chosen reason', async () => {
  fakeApi.onPost('/reports').reply(204);
  await renderFeed(buildPost({ author: COACH }));

  await pressButton('Post options');
  await pressButton(/Report post/);
  await pressButton('Spam or a scam');

  expect(JSON.parse(fakeApi.history.post[0].data)).toMatchObject({ reason: 'spam' });
});
