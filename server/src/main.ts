import { once } from 'node:events';

import { SECOND_MS } from '@exerta/domain/clock';

import { createApp } from './app';
import { parseConfig } from './config';
import type { ServerContext } from './context';
import { connectDatabase } from './db/connection';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { createMediaStore } from './media/mediaStore';
import { migrateDatabase } from './migrate';
import { createGatewayPushSender } from './push/gatewayPushSender';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

const logger = createLogger();

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const context: ServerContext = {
    config,
    logger,
    clock: Date,
    db: connectDatabase(config.DATABASE_URL, logger),
    mailer: createSmtpMailer(config),
    mediaStore: createMediaStore(config),
    pushSender: createGatewayPushSender(config, logger),
  };

  await migrateDatabase(context.db, logger);
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const app = await createApp(context);
  const worker = await startWorker(context);
  // Listening comes last, so that a server that answers /health can no longer fail to start.
  await app.listen({ host: config.HOST, port: config.PORT });

  await stopSignal;
  logger.info('Server stopping');
  setTimeout(() => {
    exitWithError(new Error(`Requests or jobs were still running after ${SHUTDOWN_TIMEOUT_MS} ms`));
  }, SHUTDOWN_TIMEOUT_MS).unref();
  // `close` waits for every connection, also one that turns idle after its response.
  app.server.keepAliveTimeout = 1;
  await Promise.all([app.close(), worker.stop()]);
  // The worker does not await the query that records a job's result, and `end` drops queries that
  // still wait for a connection. The pool serves them in order, so this one comes after them.
  await context.db.$client.query('select 1');
  await context.db.$client.end();
}

function exitWithError(error: unknown): never {
  logger.fatal({ err: error });
  process.exit(1);
}

// Node's default handler prints every field of the error, unredacted.
process.on('uncaughtException', exitWithError);
// graphile-worker does not await the query that records a job's result, which fails in an outage.
process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

main().catch(exitWithError);
