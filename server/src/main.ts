import { pino } from 'pino';

import { createApp } from './app';
import { parseConfig } from './config';
import type { ServerContext } from './context';
import { connectDatabase } from './db/connection';
import { startWorker } from './jobs/worker';
import { createSmtpMailer } from './mail/mailer';
import { createMediaStore } from './media/mediaStore';
import { migrateDatabase } from './migrate';
import { createGatewayPushSender } from './push/gatewayPushSender';

const logger = pino();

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
  const worker = await startWorker(context);
  const app = await createApp(context);
  await app.listen({ host: config.HOST, port: config.PORT });

  async function stopServer(): Promise<void> {
    await Promise.all([app.close(), worker.stop()]);
    await context.db.$client.end();
  }

  process.once('SIGINT', () => void stopServer());
  process.once('SIGTERM', () => void stopServer());
}

main().catch((error: Error) => {
  logger.fatal(error.message);
  process.exit(1);
});
