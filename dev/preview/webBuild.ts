import { once } from 'node:events';
import path from 'node:path';

import { spawnExpo } from '../expoProcess';

export const WEB_BUILD_DIRECTORY = path.join(__dirname, '../dist');

/** The build calls the API on its own origin, so one build works on any port. */
export const API_PATH = '/api';

export async function exportWebBuild(): Promise<void> {
  const expo = spawnExpo(
    ['export', '--platform', 'web', '--no-minify', '--output-dir', WEB_BUILD_DIRECTORY],
    { API_BASE_URL: API_PATH },
  );
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}
