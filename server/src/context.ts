import type { Clock } from '@exerta/domain/clock';
import type { FastifyBaseLogger } from 'fastify';

import type { Config } from './config';
import type { DatabasePool } from './db/connection';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';
import type { PushSender } from './push/pushSender';

/** What routes and jobs need from outside. Each entry point passes its own. */
export interface ServerContext {
  config: Config;
  db: DatabasePool;
  clock: Clock;
  logger: FastifyBaseLogger;
  mailer: Mailer;
  mediaStore: MediaStore;
  pushSender: PushSender;
}
