import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

/** Runs the Expo CLI on the development entry, without needing internet access. */
export function spawnExpo(
  cliArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  const cliPath = path.join(path.dirname(require.resolve('expo/package.json')), 'bin', 'cli');
  return spawn(process.execPath, [cliPath, ...cliArguments], {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
}
