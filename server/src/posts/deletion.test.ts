import { buildManualUpload } from '@exerta/domain/test/builders';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAudience, createComment, createPost, uploadPhoto } from '../../test/feedFixtures';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

let owner, follower, photoUrl, post;
beforeEach(async () => {
  ({ owner, follower } = await createAudience(server));
  const workout = (await owner.post('/workouts', buildManualUpload())).json();
  photoUrl = await uploadPhoto(owner);
  post = await createPost(owner, { workoutId: workout.id, photoUrls: [photoUrl] });
});

async function getPhotoStatusAfterJobs(url) {
  await server.runDueJobs();
  return (await server.anonymous.get(url)).statusCode;
}

it('deletes the photo files with their post', async () => {
  await owner.delete(`/posts/${post.id}`);

  expect(await getPhotoStatusAfterJobs(photoUrl)).toBe(404);
});

it('keeps the photo files when someone else tries to delete the post', async () => {
  await follower.delete(`/posts/${post.id}`);

  expect(await getPhotoStatusAfterJobs(photoUrl)).toBe(200);
});

describe('deleting a workout', () => {
  beforeEach(async () => {
    await owner.delete(`/workouts/${post.workoutId}`);
  });

  it('deletes its post', async () => {
    expect((await follower.get('/posts')).json().items).toEqual([]);
  });

  it('deletes the photo files of its post', async () => {
    expect(await getPhotoStatusAfterJobs(photoUrl)).toBe(404);
  });
});

describe('deleting an account', () => {
  it('deletes its attached photo files', async () => {
    await owner.delete('/me');

    expect(await getPhotoStatusAfterJobs(photoUrl)).toBe(404);
  });

  it('deletes its unattached photo files', async () => {
    const unattachedUrl = await uploadPhoto(owner);

    await owner.delete('/me');

    expect(await getPhotoStatusAfterJobs(unattachedUrl)).toBe(404);
  });

  it('takes its likes and comments out of the counts of other posts', async () => {
    for (const user of [owner, follower]) {
      await user.post(`/posts/${post.id}/likes`);
      await createComment(user, post);
    }

    await follower.delete('/me');

    const response = await owner.get(`/posts/${post.id}`);
    expect(response.json()).toMatchObject({ likeCount: 1, commentCount: 1 });
  });
});
