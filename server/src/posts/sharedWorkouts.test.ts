import { METERS_PER_DEGREE } from '@exerta/domain/geo';
import { buildSensorUpload } from '@exerta/domain/test/builders';
import { beforeEach, expect, it } from 'vitest';

import { createAudience, createPost } from '../../test/feedFixtures';
import { setUpTestServer } from '../../test/testServer';

const PRIVATE_FIELD_PATTERN =
  /"(email|birthYear|sex|weightKg|restingHr|maxHr|pushToken|profile|timeZone|localDate|notes|hr|avgHr|calories)"/;

const server = setUpTestServer();

/** A run of 897 m due north. */
function buildRouteUpload() {
  const upload = buildSensorUpload([{ durationSec: 300, effort: 70 }], { notes: 'Private' });
  const samples = upload.samples.map((sample) => ({
    ...sample,
    lat: 52.5 + (3 * sample.t) / METERS_PER_DEGREE,
    lon: 13.4,
    distanceM: 3 * sample.t,
  }));
  return { ...upload, samples };
}

let owner, follower, post, workoutUrl;
beforeEach(async () => {
  ({ owner, follower } = await createAudience(server));
  const workout = (await owner.post('/workouts', buildRouteUpload())).json();
  post = await createPost(owner, { kind: 'workout', workoutId: workout.id });
  workoutUrl = `/workouts/${workout.id}`;
});

it('puts the workout’s figures in the feed', async () => {
  const [{ workout }] = (await follower.get('/posts')).json().items;

  expect(workout).toMatchObject({ effortPoints: 3.5, avgEffort: 70, zoneSec: [0, 0, 0, 300, 0] });
});

it('puts the route without its first and last 200 m in the feed', async () => {
  const [{ routeShape }] = (await follower.get('/posts')).json().items;

  expect(routeShape.segments[0].at(-1)).toEqual([0, 495, 70]);
});

it('puts no private field in the feed', async () => {
  expect((await follower.get('/posts')).body).not.toMatch(PRIVATE_FIELD_PATTERN);
});

it('gives a follower the effort of every second', async () => {
  const { samples } = (await follower.get(workoutUrl)).json();

  expect(samples.map((sample) => sample.effort)).toEqual(Array(300).fill(70));
});

it('gives a follower the speed on the visible route', async () => {
  const { samples } = (await follower.get(workoutUrl)).json();

  expect(samples[150].speedMps).toBe(3);
});

it('gives a follower no private field', async () => {
  expect((await follower.get(workoutUrl)).body).not.toMatch(PRIVATE_FIELD_PATTERN);
});

it('gives a follower no real coordinate', async () => {
  const { samples } = (await follower.get(workoutUrl)).json();

  const degrees = samples.flatMap(({ lat = 0, lon = 0 }) => [Math.abs(lat), Math.abs(lon)]);
  expect(Math.max(...degrees)).toBeCloseTo(0.0022, 4);
});

it('hides the workout again once its post is deleted', async () => {
  await owner.delete(`/posts/${post.id}`);

  expect((await follower.get(workoutUrl)).statusCode).toBe(404);
});
