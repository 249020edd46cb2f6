import { buildManualUpload, buildUser } from '@exerta/domain/test/builders';

import { createApiClient } from '@/api/client';
import { buildPost } from '@/test/buildPost';
import { fakeApi } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakeServices';

import { openAccount } from '../account';
import { enqueuePostCreate, enqueuePostDelete } from './postMutations';
import { enqueueWorkoutCreate } from './workoutMutations';

let account, photos;
beforeEach(async () => {
  const services = createFakeServices();
  photos = services.photos;
  account = await openAccount(buildUser(), createApiClient({ onRequestSettled() {} }), services);
  let uploadCount = 0;
  fakeApi.onPost('/media').reply(() => [201, { url: `url-${(uploadCount += 1)}` }]);
});
afterEach(() => account.close());

async function sendPhotoPost(post = buildPost()) {
  await enqueuePostCreate(account, post, [await photos.storePhoto('summit.jpg')]);
  await account.outbox.flush();
}

function listRequests(url) {
  return fakeApi.history.post.filter((request) => request.url === url);
}

it('deletes the photo from the phone once the post is acknowledged', async () => {
  fakeApi.onPost('/posts').reply(201, buildPost());

  await sendPhotoPost();

  expect([...photos.storedFileNames]).toEqual([]);
});

it('keeps an uploaded photo while its post is not acknowledged', async () => {
  fakeApi.onPost('/posts').networkError();

  await sendPhotoPost();

  expect([...photos.storedFileNames]).toEqual(['summit.jpg']);
});

it('does not upload a photo again when the post is retried', async () => {
  fakeApi.onPost('/posts').networkError();
  await sendPhotoPost();

  await account.outbox.flush();

  expect(listRequests('/media')).toHaveLength(1);
});

it('uploads a photo again when its URL has expired', async () => {
  fakeApi.onPost('/posts').replyOnce(400, { code: 'photo_unavailable', message: 'Expired.' });
  fakeApi.onPost('/posts').replyOnce(201, buildPost());

  await sendPhotoPost();

  expect(JSON.parse(listRequests('/posts')[1].data).photoUrls).toEqual(['url-2']);
});

it('fails a post whose photo file is missing', async () => {
  await enqueuePostCreate(account, buildPost(), [{ fileName: 'missing.jpg', aspectRatio: 1 }]);

  await account.outbox.flush();

  expect(account.outbox.items).toMatchObject([
    { failureMessage: 'A photo of this post is no longer on your phone.' },
  ]);
});

it('holds a post back until its workout is acknowledged', async () => {
  fakeApi.onPost('/workouts').reply(503);
  const workout = await enqueueWorkoutCreate(account, buildManualUpload());

  await sendPhotoPost(buildPost({ workoutId: workout.id }));

  expect(listRequests('/posts')).toEqual([]);
});

it('replaces an unsent post with its delete', async () => {
  fakeApi.onAny(/posts/).networkError();
  await sendPhotoPost();

  await enqueuePostDelete(account, buildPost().id);

  expect(account.outbox.items.map((item) => item.mutation.action)).toEqual(['delete']);
});
