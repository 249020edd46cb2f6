import { MEGABYTE } from '@exerta/domain/byteSize';
import { DAY_MS } from '@exerta/domain/clock';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildImage, createPost, uploadFile, uploadPhoto } from '../../test/feedFixtures';
import { setUpTestServer } from '../../test/testServer';
import { enqueueScheduledJobs } from '../jobs/worker';

const server = setUpTestServer();

let user;
beforeEach(async () => {
  user = await server.createTestUser();
});

async function getServedMetadata(image) {
  const response = await server.anonymous.get(await uploadPhoto(user, image));
  return sharp(response.rawPayload).metadata();
}

function getRefusal(response) {
  return [response.statusCode, response.json().message];
}

describe('POST /media', () => {
  it('removes GPS metadata', async () => {
    const image = buildImage().withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' },
    });

    expect((await getServedMetadata(image)).exif).toBeUndefined();
  });

  it('applies the orientation that the removed metadata held', async () => {
    const image = buildImage(8, 4).withMetadata({ orientation: 6 });

    expect(await getServedMetadata(image)).toMatchObject({ width: 4, height: 8 });
  });

  it('stores a PNG as JPEG', async () => {
    expect((await getServedMetadata(buildImage().png())).format).toBe('jpeg');
  });

  it.each([
    ['text', async () => 'Not a photo'],
    ['an empty file', async () => ''],
    ['SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
    ['a truncated JPEG', async () => (await buildImage(900, 900).toBuffer()).subarray(0, 900)],
  ])('refuses %s', async (_name, buildContent) => {
    const response = await uploadFile(user, await buildContent());

    expect(getRefusal(response)).toEqual([400, 'This file is not a JPEG, PNG or WebP photo.']);
  });

  it('refuses a file over 10 MB', async () => {
    const response = await uploadFile(user, Buffer.alloc(10 * MEGABYTE + 1));

    expect(getRefusal(response)).toEqual([413, 'A photo can be at most 10 MB.']);
  });

  it('refuses a photo over 2048 px', async () => {
    const response = await uploadFile(user, await buildImage(4, 2049).toBuffer());

    expect(getRefusal(response)).toEqual([
      400,
      'A photo can be at most 2048 pixels on its long side.',
    ]);
  });

  it.each([
    ['JSON', () => user.post('/media', {})],
    ['another field name', () => uploadFile(user, 'content', 'file')],
    [
      'a malformed form',
      () => user.post('/media', 'content', { 'content-type': 'multipart/form-data' }),
    ],
  ])('asks for a photo when it receives %s', async (_name, sendRequest) => {
    expect(getRefusal(await sendRequest())).toEqual([400, 'Choose one photo to upload.']);
  });
});

it('serves no name other than a photo’s', async () => {
  expect((await server.anonymous.get('/media/%00.jpg')).statusCode).toBe(404);
});

describe('the expiry of photos', () => {
  async function getStatusAfterDays(url, dayCount) {
    server.clock.advanceTime(dayCount * DAY_MS);
    await enqueueScheduledJobs(server.context.db);
    await server.runDueJobs();
    return (await server.anonymous.get(url)).statusCode;
  }

  it('keeps an unattached photo for 6 days', async () => {
    expect(await getStatusAfterDays(await uploadPhoto(user), 6)).toBe(200);
  });

  it('deletes an unattached photo after 7 days', async () => {
    expect(await getStatusAfterDays(await uploadPhoto(user), 7)).toBe(404);
  });

  it('keeps an attached photo', async () => {
    const url = await uploadPhoto(user);
    await createPost(user, { photoUrls: [url] });

    expect(await getStatusAfterDays(url, 7)).toBe(200);
  });
});
