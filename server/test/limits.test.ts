import { gzipSync } from 'node:zlib';

import { KILOBYTE, MEGABYTE } from '@exerta/domain/byteSize';
import { buildManualUpload } from '@exerta/domain/test/builders';
import { beforeEach, expect, it } from 'vitest';

import { buildImage, uploadFile } from './feedFixtures';
import { setUpTestServer } from './testServer';

const server = setUpTestServer();

let user;
beforeEach(async () => {
  user = await server.createTestUser();
});

function uploadGzip(content) {
  const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
  return user.post('/workouts', content, headers);
}

function expectRefusal(response, statusCode, message) {
  expect([response.statusCode, response.json().message]).toEqual([statusCode, message]);
}

it('refuses a JSON body over 64 KB', async () => {
  const response = await user.patch('/me', { displayName: 'x'.repeat(64 * KILOBYTE) });

  expectRefusal(response, 413, 'This is too large to send. The limit is 64 KB.');
});

it('refuses a workout over 16 MB', async () => {
  const response = await user.post('/workouts', { notes: 'x'.repeat(16 * MEGABYTE) });

  expectRefusal(response, 413, 'This is too large to send. The limit is 16 MB.');
});

it('refuses 1 MB of gzip that inflates to 1 GB', async () => {
  const gzipMember = gzipSync(Buffer.alloc(MEGABYTE, ' '));

  const response = await uploadGzip(Buffer.concat(Array(1024).fill(gzipMember)));

  expectRefusal(response, 413, 'This is too large to send. The limit is 16 MB.');
});

it('refuses 5 million empty samples without parsing them', async () => {
  const response = await uploadGzip(gzipSync(`{"samples":[${'{},'.repeat(5_000_000)}{}]}`));

  expectRefusal(response, 413, 'This is too large to send. The limit is 200,000 objects.');
});

it('refuses a million numbers without parsing them', async () => {
  const response = await user.post('/workouts', { samples: Array(1_000_000).fill(0) });

  expectRefusal(response, 413, 'This is too large to send. The limit is 900,000 values.');
});

it('refuses 899,000 distinct field names without parsing them', async () => {
  const fields = Array.from({ length: 899_000 }, (_, index) => `"field${index}":0`);

  const response = await uploadGzip(gzipSync(`{${fields.join(',')}}`));

  expectRefusal(response, 413, 'This is too large to send. The limit is 100,000 extra fields.');
});

it('stops validating samples at the first invalid one', async () => {
  const samples = [{ t: 0, effort: 50 }, { t: 1 }, { t: 2 }];

  const response = await user.post('/workouts', buildManualUpload({ samples }));

  expect(response.json().details.map(({ path }) => path)).toEqual(['samples.1.effort']);
});

it('accepts 24 hours with every sensor and 1,000 laps', async () => {
  const reading = { hr: 150, effort: 71, lat: -33.868821, lon: 151.209296, altM: 1234.5 };
  const upload = buildManualUpload({
    source: 'sensor',
    startedAt: '2027-01-05T00:00:00Z',
    durationSec: 86_400,
    samples: Array.from({ length: 86_400 }, (_, t) => ({ ...reading, t, steps: t, distanceM: t })),
    laps: Array.from({ length: 1000 }, (_, index) => ({ index, startT: index, endT: index + 1 })),
  });

  expect((await user.post('/workouts', upload)).statusCode).toBe(201);
});

it.each([
  [
    'A workout can have at most 1,000 laps.',
    { laps: Array(1001).fill({ index: 0, startT: 0, endT: 1 }) },
  ],
  ['A title can have at most 100 characters.', { title: 'x'.repeat(101) }],
  ['Notes can have at most 2,000 characters.', { notes: 'x'.repeat(2001) }],
])('refuses a workout with "%s"', async (expectedMessage, fields) => {
  expectRefusal(await user.post('/workouts', buildManualUpload(fields)), 400, expectedMessage);
});

it('refuses a page of 101 items', async () => {
  expectRefusal(await user.get('/workouts?limit=101'), 400, 'A page holds at most 100 items.');
});

it('refuses a small image file that declares 60,000 by 60,000 pixels', async () => {
  const jpeg = await buildImage().toBuffer();
  // The height and width follow the start-of-frame marker, its length and its precision.
  const frameIndex = jpeg.indexOf('ffc0', 0, 'hex');
  jpeg.writeUInt16BE(60_000, frameIndex + 5);
  jpeg.writeUInt16BE(60_000, frameIndex + 7);

  const response = await uploadFile(user, jpeg);

  expectRefusal(response, 400, 'A photo can be at most 2048 pixels on its long side.');
});
