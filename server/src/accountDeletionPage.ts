import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { App } from './http/routes';

// The path holds both for this file and for the bundle, dist/main.js.
const PUBLIC_DIRECTORY = path.join(__dirname, '../public');

const PAGE_FILES = [
  { url: '/delete-account', fileName: 'delete-account.html', mediaType: 'text/html' },
  { url: '/delete-account.js', fileName: 'delete-account.js', mediaType: 'text/javascript' },
];

/** Google Play requires a web page on which users can delete their account without the app. */
export async function registerAccountDeletionPage(app: App): Promise<void> {
  for (const { url, fileName, mediaType } of PAGE_FILES) {
    const content = await readFile(path.join(PUBLIC_DIRECTORY, fileName));
    app.get(url, { config: { access: 'public' } }, (_request, reply) =>
      reply.type(`${mediaType}; charset=utf-8`).send(content),
    );
  }
}
