import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  createDatabase,
  getDevelopmentDatabaseUrl,
  hasDatabase,
} from '@exerta/server/test/databases';

import { spawnExpo } from './expoProcess';
import { seedDatabase } from './seed/seedDatabase';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins';
import { createDevServer } from './server/devServer';

const API_PORT = 3000;
const EXPO_PORT = 8081;

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { 'api-only': { type: 'boolean' } } });
  const databaseUrl = getDevelopmentDatabaseUrl();
  if (!(await hasDatabase(databaseUrl))) await createDatabase(databaseUrl);

  const lanAddress = getLanAddress();
  const server = await createDevServer({
    databaseUrl,
    publicUrl: `http://${lanAddress}:${API_PORT}`,
    mediaDirectory: path.join(__dirname, '.media'),
    startTime: Date.now(),
    onSignInCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  await seedDatabase(server.context, Intl.DateTimeFormat().resolvedOptions().timeZone);
  await server.app.listen({ host: '0.0.0.0', port: API_PORT });
  printTestLogins();
  console.log(`API               ${server.context.config.PUBLIC_URL}`);

  // A development build starts its own bundler, and two bundlers would share NativeWind's cache.
  if (options['api-only']) return;
  await runExpo(lanAddress);
  await server.close();
}

async function runExpo(lanAddress: string): Promise<void> {
  console.log(`Browser preview   http://localhost:${EXPO_PORT}`);
  console.log(`Phone (Expo Go)   exp://${lanAddress}:${EXPO_PORT}\n`);
  const expo = spawnExpo(['start', '--go', '--port', String(EXPO_PORT)], {
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  });
  process.once('SIGINT', () => expo.kill());
  process.once('SIGTERM', () => expo.kill());
  await once(expo, 'exit');
}

/** `DEV_HOST` selects the address on a machine with several networks. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.DEV_HOST ?? lanAddress?.address ?? 'localhost';
}

function printTestLogins(): void {
  const lines = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(20)}${description}`,
  );
  console.log(`\nTest logins, with the password ${TEST_PASSWORD}:\n${lines.join('\n')}\n`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
