import { readdir, rm, writeFile } from 'node:fs/promises';

import { beforeEach, expect, it } from 'vitest';

import { buildImage, uploadFile, uploadPhoto } from './feedFixtures';
import { setUpTestServer } from './testServer';
import { unattachedPhotos } from '../src/media/tables';

const server = setUpTestServer();

let directory;
let user;
beforeEach(async () => {
  user = await server.createTestUser();
  // Permissions do not stop root, so a file replaces the directory.
  directory = server.context.config.MEDIA_DIRECTORY;
  await rm(directory, { recursive: true });
  await writeFile(directory, '');
});

it('asks for a retry while the media directory is not writable', async () => {
  const response = await uploadFile(user, await buildImage().toBuffer());

  expect([response.statusCode, response.json().message]).toEqual([
    500,
    'Something went wrong on our side. Please try again.',
  ]);
});

it('stores a retried photo exactly once when the media directory is writable again', async () => {
  await uploadPhoto(user);
  await rm(directory);

  await uploadPhoto(user);

  expect(await readdir(directory)).toHaveLength(1);
  expect(await server.context.db.$count(unattachedPhotos)).toBe(1);
});
