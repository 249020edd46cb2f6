import { createApp } from '@exerta/server/app';
import { parseConfig } from '@exerta/server/config';
import type { ServerContext } from '@exerta/server/context';
import { connectDatabase } from '@exerta/server/db/connection';
import type { App } from '@exerta/server/http/routes';
import { startWorker } from '@exerta/server/jobs/worker';
import { createSmtpMailer } from '@exerta/server/mail/mailer';
import { createMediaStore } from '@exerta/server/media/mediaStore';
import { migrateDatabase } from '@exerta/server/migrate';
import { InMemoryPushSender } from '@exerta/server/test/InMemoryPushSender';
import { pino } from 'pino';

import type { DevState } from '../devState';
import { registerDevRoutes } from './devRoutes';
import { startSmtpInbox } from './smtpInbox';

export const DEV_ADMIN_TOKEN = 'development-admin-token-0123456789';

interface DevServerOptions {
  databaseUrl: string;
  publicUrl: string;
  mediaDirectory: string;
  /** Where the clock starts, in epoch milliseconds. */
  startTime: number;
  onSignInCode: (email: string, code: string) => void;
}

export interface DevServer {
  app: App;
  context: ServerContext & { pushSender: InMemoryPushSender };
  close(): Promise<void>;
}

/** Builds the production API and worker around a movable clock, a local inbox and recorded pushes. */
export async function createDevServer(options: DevServerOptions): Promise<DevServer> {
  const state: DevState = { clockOffsetMs: options.startTime - Date.now(), isOffline: false };
  const inbox = await startSmtpInbox(options.onSignInCode);
  const logger = pino({ level: 'error' });
  const config = parseConfig({
    DATABASE_URL: options.databaseUrl,
    PUBLIC_URL: options.publicUrl,
    MEDIA_DIRECTORY: options.mediaDirectory,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Exerta <hello@example.com>',
    RATE_LIMIT_PER_MINUTE: '100000',
    ADMIN_TOKEN: DEV_ADMIN_TOKEN,
  });
  const context = {
    config,
    logger,
    clock: { now: () => Date.now() + state.clockOffsetMs },
    db: connectDatabase(config.DATABASE_URL, logger),
    mailer: createSmtpMailer(config),
    mediaStore: createMediaStore(config),
    pushSender: new InMemoryPushSender(),
  };

  await migrateDatabase(context.db, logger);
  const worker = await startWorker(context);
  const app = await createApp(context);
  await registerDevRoutes(app, context, state);
  await app.ready();

  return {
    app,
    context,
    async close() {
      await Promise.all([app.close(), worker.stop(), inbox.close()]);
      await context.db.$client.end();
    },
  };
}
