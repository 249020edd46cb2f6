import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { onTestFinished, vi } from 'vitest';

const BUNDLE_PATH = path.join(__dirname, '../dist/main.js');

export function waitUntil(checkCondition) {
  return vi.waitUntil(checkCondition, { timeout: 30_000 });
}

/** Runs the built server on the database of the test server `server` until the test ends. */
export function spawnServerProcess(server, environment = {}) {
  const child = spawn(process.execPath, [BUNDLE_PATH], {
    env: {
      ...process.env,
      PUSH_GATEWAY_URL: '',
      ...server.context.config,
      PORT: '0',
      ...environment,
    },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }

  function sendSignal(signal) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => sendSignal('SIGKILL'));

  return {
    exitCode,
    sendSignal,
    getOutput: () => output,
    waitForOutput: (pattern) => waitUntil(() => output.match(pattern)),
  };
}

/** Spawns the built server and waits until it listens. */
export async function startServerProcess(server, environment = {}) {
  const serverProcess = spawnServerProcess(server, environment);
  const [, baseUrl] = await serverProcess.waitForOutput(/listening at (http:[^"]+)"/);

  async function sendRequest(method, url, user?, body?) {
    const response = await fetch(baseUrl + url, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(user && { authorization: `Bearer ${user.token}` }),
      },
      body: JSON.stringify(body),
    });
    return { statusCode: response.status, body: await response.text() };
  }

  return { ...serverProcess, sendRequest };
}
