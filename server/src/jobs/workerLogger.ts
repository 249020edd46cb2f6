import type { FastifyBaseLogger } from 'fastify';
import { Logger } from 'graphile-worker';

// graphile-worker reports every completed job as info.
const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function createWorkerLogger(logger: FastifyBaseLogger): Logger {
  return new Logger(() => (level, message, metadata) => {
    // The remaining lines repeat the error's stack.
    const [firstLine] = message.split('\n');
    logger[LOG_METHODS[level]]({ err: metadata?.error }, firstLine);
  });
}
