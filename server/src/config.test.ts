import { expect, it } from 'vitest';

import { parseConfig } from './config';

const environment = {
  DATABASE_URL: 'postgres://localhost/exerta',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Exerta <hello@example.com>',
  PUBLIC_URL: 'https://api.example.com',
  MEDIA_DIRECTORY: 'media',
};

it.each(Object.keys(environment))('names %s when it is missing', (name) => {
  expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(name);
});

it('rejects an ADMIN_TOKEN under 32 characters', () => {
  expect(() => parseConfig({ ...environment, ADMIN_TOKEN: 'short' })).toThrow('ADMIN_TOKEN');
});

it('uses the default for an empty variable', () => {
  expect(parseConfig({ ...environment, RATE_LIMIT_PER_MINUTE: '' }).RATE_LIMIT_PER_MINUTE).toBe(
    300,
  );
});
