import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';

import { createGatewayPushSender } from './gatewayPushSender';

function createRecordingLogger() {
  const logMessages = [];
  const logger = pino({}, { write: (line) => logMessages.push(JSON.parse(line).msg) });
  return { logger, logMessages };
}

/** Starts a local gateway that records requests and answers as gorush does. */
async function startGateway({ statusCode = 200, errors = [], isResponsive = true } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ method: request.method, url: request.url, body: await json(request) });
    if (!isResponsive) return;
    const logs = errors.map((error) => ({ type: 'failed-push', error }));
    response.writeHead(statusCode).end(JSON.stringify({ success: 'ok', counts: 1, logs }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const { logger, logMessages } = createRecordingLogger();
  const config = { PUSH_GATEWAY_URL: `http://127.0.0.1:${server.address().port}/` };
  const sender = createGatewayPushSender(config, logger, isResponsive ? undefined : 50);
  const sendPush = (token) => sender.send(token, 'Title', 'Body', { kind: 'nudge' });
  return { sendPush, requests, logMessages };
}

it('sends an iOS push with the bundle ID and the data under body', async () => {
  const { sendPush, requests } = await startGateway();

  await sendPush('ios:a1b2');

  const expectedNotification = {
    tokens: ['a1b2'],
    platform: 1,
    topic: 'app.exerta',
    title: 'Title',
    message: 'Body',
    sound: 'default',
    data: { body: { kind: 'nudge' } },
  };
  expect(requests).toEqual([
    { method: 'POST', url: '/api/push', body: { notifications: [expectedNotification] } },
  ]);
});

it('keeps the colon inside an Android token', async () => {
  const { sendPush, requests } = await startGateway();

  await sendPush('android:id:APA91b');

  expect(requests[0].body.notifications).toMatchObject([{ platform: 2, tokens: ['id:APA91b'] }]);
});

it('sends an Android push without a topic', async () => {
  const { sendPush, requests } = await startGateway();

  await sendPush('android:a1b2');

  expect(requests[0].body.notifications[0]).not.toHaveProperty('topic');
});

it('rejects on an HTTP failure', async () => {
  const { sendPush } = await startGateway({ statusCode: 503 });

  await expect(sendPush('ios:a1b2')).rejects.toThrow('The push gateway returned HTTP 503');
});

it('rejects on a timeout', async () => {
  const { sendPush } = await startGateway({ isResponsive: false });

  await expect(sendPush('ios:a1b2')).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('rejects on a temporary failure in logs', async () => {
  const { sendPush } = await startGateway({ errors: ['ServiceUnavailable'] });

  await expect(sendPush('ios:a1b2')).rejects.toThrow('Push to ios failed: ServiceUnavailable');
});

it('removes the token from a failure that quotes it', async () => {
  const { sendPush } = await startGateway({ errors: ['Post "/3/device/a1b2": EOF'] });

  await expect(sendPush('ios:a1b2')).rejects.toMatchObject({
    message: 'Push to ios failed: Post "/3/device/[token]": EOF',
  });
});

it.each([
  ['ios', 'BadDeviceToken'],
  ['ios', 'Unregistered'],
  ['android', 'Requested entity was not found.'],
])('logs the %s failure "%s" instead of asking for a retry', async (platform, error) => {
  const { sendPush, logMessages } = await startGateway({ errors: [error] });

  await sendPush(`${platform}:a1b2`);

  expect(logMessages).toEqual([`Push to ${platform} failed: ${error}`]);
});

it.each(['a1b2', 'web:a1b2', 'ios:'])('drops a push to the malformed token %s', async (token) => {
  const { sendPush, requests } = await startGateway();

  await sendPush(token);

  expect(requests).toEqual([]);
});

it('warns when PUSH_GATEWAY_URL is not set', () => {
  const { logger, logMessages } = createRecordingLogger();

  createGatewayPushSender({}, logger);

  expect(logMessages).toEqual(['Push notifications are off, because PUSH_GATEWAY_URL is not set']);
});
