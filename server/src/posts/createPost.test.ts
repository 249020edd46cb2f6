import { buildManualUpload } from '@exerta/domain/test/builders';
import { beforeEach, expect, it } from 'vitest';

import { buildNewPost, createAudience, createPost, uploadPhoto } from '../../test/feedFixtures';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

let owner, follower;
beforeEach(async () => {
  ({ owner, follower } = await createAudience(server));
});

it('stores a photo post once when it is sent twice at the same time', async () => {
  const post = buildNewPost({ kind: 'photo', photoUrls: [await uploadPhoto(owner)] });

  const responses = await Promise.all([owner.post('/posts', post), owner.post('/posts', post)]);

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 201]);
});

it('refuses the ID of another user’s post', async () => {
  const { id } = await createPost(owner);

  expect((await follower.post('/posts', buildNewPost({ id }))).statusCode).toBe(409);
});

it.each(['🏃‍♀️💨', 'مرحبا بالعالم', `100% _easy_ 'run' "done"`, '<b>bold</b> &amp; \\n'])(
  'keeps the text %s',
  async (text) => {
    expect((await createPost(owner, { text })).text).toBe(text);
  },
);

it('drops a NUL character', async () => {
  expect((await createPost(owner, { text: 'a\0b' })).text).toBe('ab');
});

it('counts an emoji as one character', async () => {
  const response = await owner.post('/posts', buildNewPost({ text: '🔥'.repeat(1000) }));

  expect(response.statusCode).toBe(201);
});

it.each([
  ['A post can have at most 1,000 characters.', { text: 'a'.repeat(1001) }],
  ['A post can have at most 4 photos.', { photoUrls: ['1', '2', '3', '4', '5'] }],
  ['A photo is no longer available. Add it again.', { photoUrls: ['/media/\0.jpg'] }],
  ['Write something, or add a photo or a workout.', { text: ' \n ' }],
  ['Write your question.', { kind: 'question', text: '' }],
  ['Add a photo to share.', { kind: 'photo' }],
  ['Choose a workout to share.', { kind: 'workout' }],
])('refuses a post with "%s"', async (expectedMessage, fields) => {
  const response = await owner.post('/posts', buildNewPost(fields));

  expect([response.statusCode, response.json().message]).toEqual([400, expectedMessage]);
});

it('keeps the order of the photos', async () => {
  const photoUrls = await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(owner)));

  expect((await createPost(owner, { kind: 'photo', photoUrls })).photoUrls).toEqual(photoUrls);
});

it('gives the proportions of the first photo', async () => {
  const post = await createPost(owner, { photoUrls: [await uploadPhoto(owner)] });

  expect(post.firstPhotoAspectRatio).toBe(2);
});

it('refuses another user’s photo', async () => {
  const photoUrls = [await uploadPhoto(owner)];

  expect((await createPost(follower, { photoUrls })).code).toBe('photo_unavailable');
});

it('refuses a photo that belongs to an earlier post', async () => {
  const photoUrls = [await uploadPhoto(owner)];
  await createPost(owner, { photoUrls });

  expect((await createPost(owner, { photoUrls })).code).toBe('photo_unavailable');
});

it('refuses another user’s workout, even a shared one', async () => {
  const { id: workoutId } = (await owner.post('/workouts', buildManualUpload())).json();
  await createPost(owner, { workoutId });

  expect((await follower.post('/posts', buildNewPost({ workoutId }))).statusCode).toBe(404);
});
