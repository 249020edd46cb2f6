import { gzipSync } from 'node:zlib';

import { buildManualUpload, buildSensorUpload } from '@exerta/domain/test/builders';
import { beforeEach, describe, expect, it } from 'vitest';

import { workoutTimelines } from './tables';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
const GZIP_HEADERS = { 'content-type': 'application/json', 'content-encoding': 'gzip' };

let user;
beforeEach(async () => {
  user = await server.createTestUser();
});

describe('POST /workouts', () => {
  it('derives the figures and ignores those that the client sends', async () => {
    const response = await user.post('/workouts', { ...buildManualUpload(), effortPoints: 999 });

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({ effortPoints: 24, zoneSec: [0, 0, 0, 1800, 0] });
  });

  it('returns the samples of a gzip-encoded upload unchanged', async () => {
    const upload = buildSensorUpload([
      { durationSec: 60, effort: 70 },
      { durationSec: 5, effort: null },
    ]);
    await user.post('/workouts', gzipSync(JSON.stringify(upload)), GZIP_HEADERS);

    expect((await user.get(`/workouts/${upload.id}`)).json().samples).toEqual(upload.samples);
  });

  it('gives a 23:30 workout its local date', async () => {
    const upload = buildManualUpload({
      startedAt: '2027-01-06T07:30:00Z',
      timeZone: 'America/Los_Angeles',
      durationSec: 3600,
    });

    expect((await user.post('/workouts', upload)).json().localDate).toBe('2027-01-05');
  });

  it('titles a workout by its local time of day', async () => {
    const upload = buildManualUpload({ startedAt: '2027-01-06T09:00:00Z', timeZone: 'Asia/Tokyo' });

    expect((await user.post('/workouts', upload)).json().title).toBe('Evening run');
  });

  it('stores an upload once when it is repeated after a timeout', async () => {
    const upload = buildManualUpload();

    const responses = await Promise.all([1, 2, 3].map(() => user.post('/workouts', upload)));

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 200, 201]);
    expect((await user.get('/workouts')).json().items).toHaveLength(1);
  });

  it('refuses an ID that belongs to another user', async () => {
    const upload = buildManualUpload();
    await user.post('/workouts', upload);
    const otherUser = await server.createTestUser();

    expect((await otherUser.post('/workouts', upload)).statusCode).toBe(409);
  });

  it('keeps the figures after a profile change', async () => {
    const workout = (await user.post('/workouts', buildManualUpload())).json();

    await user.patch('/me', { weightKg: 120 });

    expect((await user.get(`/workouts/${workout.id}/summary`)).json()).toEqual(workout);
  });

  it.each([
    [{ durationSec: 59 }, 'at least a minute'],
    [{ durationSec: 86_401 }, 'at most 24 hours'],
    [{ startedAt: '1999-12-31T23:59:59Z' }, 'year 2000'],
    [{ startedAt: '2027-01-06T11:40:01Z' }, '10 minutes in the future'],
    [{ pauses: [{ t: 1, durationSec: 1e300 }] }, '10 minutes in the future'],
    [{ estimatedEffort: null }, 'no effort'],
    [{ source: 'sensor' }, 'no effort'],
    [{ samples: [{ t: 5, effort: 50 }] }, 'one reading for each second'],
    [{ laps: [{ index: 0, startT: 0, endT: 1801 }] }, 'outside this workout'],
    [{ timeZone: 'Nowhere' }, 'time zone'],
  ])('rejects %j with a message that says "%s"', async (fields, expectedText) => {
    const response = await user.post('/workouts', buildManualUpload(fields));

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(expectedText);
  });

  it('rejects a body that is not gzip data', async () => {
    expect((await user.post('/workouts', 'plain text', GZIP_HEADERS)).statusCode).toBe(400);
  });
});

describe('a saved workout', () => {
  let workoutUrl;
  beforeEach(async () => {
    const response = await user.post('/workouts', buildManualUpload({ notes: 'Windy' }));
    workoutUrl = `/workouts/${response.json().id}`;
  });

  it('keeps its notes when the title is edited', async () => {
    await user.patch(workoutUrl, { title: ' Hills ' });

    expect((await user.get(workoutUrl)).json()).toMatchObject({ title: 'Hills', notes: 'Windy' });
  });

  it('is deleted with its samples', async () => {
    await user.delete(workoutUrl);

    expect((await user.get(workoutUrl)).statusCode).toBe(404);
    expect(await server.context.db.select().from(workoutTimelines)).toEqual([]);
  });

  it.each([['get'], ['patch', { title: 'Renamed' }], ['delete']])(
    'answers another user’s %s with 404',
    async (method, body) => {
      const otherUser = await server.createTestUser();

      expect((await otherUser[method](workoutUrl, body)).statusCode).toBe(404);
    },
  );
});
