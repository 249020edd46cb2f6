import type { FastifyBaseLogger } from 'fastify';

import type { Config } from '../config';
import type { PushSender } from './pushSender';

export function createGatewayPushSender(_config: Config, logger: FastifyBaseLogger): PushSender {
  logger.warn('Push notifications are off');
  return { send: () => Promise.resolve() };
}
