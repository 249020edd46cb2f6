import { SECOND_MS } from '@exerta/domain/clock';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

import type { Config } from '../config';
import type { PushSender } from './pushSender';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

// `topic` is the bundle ID for APNs. FCM would treat it as a broadcast topic.
const PLATFORM_FIELDS = new Map([
  ['ios', { platform: 1, topic: 'app.exerta' }],
  ['android', { platform: 2 }],
]);

/** The texts with which APNs, then FCM, refuse a token that no retry can reach. */
const INVALID_TOKEN_REASONS = [
  'BadDeviceToken',
  'DeviceTokenNotForTopic',
  'ExpiredToken',
  'Unregistered',
  'NotRegistered',
  'Requested entity was not found',
  'SenderId mismatch',
  'not a valid FCM registration token',
];

// With `core.sync` enabled, gorush answers 200 and lists the failed deliveries in `logs`.
const gatewayResponseSchema = z.object({
  logs: z.array(z.object({ error: z.string() })).nullable(),
});

/** Sends through gorush (https://github.com/appleboy/gorush). Tokens have the form `platform:deviceToken`. */
export function createGatewayPushSender(
  { PUSH_GATEWAY_URL }: Pick<Config, 'PUSH_GATEWAY_URL'>,
  logger: FastifyBaseLogger,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): PushSender {
  if (PUSH_GATEWAY_URL === undefined) {
    logger.warn('Push notifications are off, because PUSH_GATEWAY_URL is not set');
    return { send: () => Promise.resolve() };
  }
  const pushUrl = `${PUSH_GATEWAY_URL.replace(/\/$/, '')}/api/push`;

  return {
    async send(token, title, body, data) {
      // An FCM token contains a colon of its own.
      const [platform = '', deviceToken] = token.split(/:(.+)/);
      const platformFields = PLATFORM_FIELDS.get(platform);
      if (!platformFields || !deviceToken) {
        logger.warn('Push dropped: expected a token of the form ios:TOKEN or android:TOKEN');
        return;
      }

      const notification = {
        ...platformFields,
        tokens: [deviceToken],
        title,
        message: body,
        sound: 'default',
        // expo-notifications reads a notification's data from the key `body`.
        data: { body: data },
      };
      const failureReason = await postNotification(pushUrl, notification, timeoutMs);
      if (failureReason === null) return;

      // A connection error quotes the APNs URL, which ends in the token.
      const message = `Push to ${platform} failed: ${failureReason.replaceAll(deviceToken, '[token]')}`;
      const isPermanent = INVALID_TOKEN_REASONS.some((reason) => failureReason.includes(reason));
      if (!isPermanent) throw new Error(message);
      logger.warn(message);
    },
  };
}

/** Returns the reason why the delivery failed, or null when it succeeded. */
async function postNotification(
  pushUrl: string,
  notification: object,
  timeoutMs: number,
): Promise<string | null> {
  const response = await fetch(pushUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ notifications: [notification] }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`The push gateway returned HTTP ${response.status}`);
  return gatewayResponseSchema.parse(JSON.parse(responseText)).logs?.[0]?.error ?? null;
}
