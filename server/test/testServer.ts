import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { formatInstant } from '@exerta/domain/clock';
import { FakeClock, TEST_START_TIME } from '@exerta/domain/test/FakeClock';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, inject, vi } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from './databases';
import { InMemoryMailer } from './InMemoryMailer';
import { InMemoryPushSender } from './InMemoryPushSender';
import { users } from '../src/account/tables';
import { createApp } from '../src/app';
import { issueToken } from '../src/auth/tokens';
import { parseConfig } from '../src/config';
import type { ServerContext } from '../src/context';
import { connectDatabase } from '../src/db/connection';
import type { App } from '../src/http/routes';
import { runDueJobs } from '../src/jobs/worker';
import { createMediaStore } from '../src/media/mediaStore';

const ADMIN_TOKEN = 'admin-token-for-tests-0123456789abcdef';

export class TestServer {
  readonly clock = new FakeClock();
  readonly mailer = new InMemoryMailer();
  readonly pushSender = new InMemoryPushSender();
  readonly anonymous = this.createClient();
  readonly admin = this.createClient(ADMIN_TOKEN);
  context!: ServerContext;
  app!: App;

  async start(environment) {
    const logger = pino({ level: process.env.TEST_LOG_LEVEL ?? 'silent' });
    const config = parseConfig({
      DATABASE_URL: await createTemporaryDatabase(inject('templateUrl')),
      MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'exerta-media-')),
      SMTP_URL: 'smtp://localhost',
      MAIL_FROM: 'exerta@example.com',
      PUBLIC_URL: 'http://localhost',
      RATE_LIMIT_PER_MINUTE: '1000000',
      ADMIN_TOKEN,
      ...environment,
    });
    const { clock, mailer, pushSender } = this;
    const db = connectDatabase(config.DATABASE_URL, logger);
    const mediaStore = createMediaStore(config);
    this.context = { config, db, logger, clock, mailer, pushSender, mediaStore };
    this.app = await createApp(this.context);
  }

  async reset() {
    vi.restoreAllMocks();
    this.clock.setTime(TEST_START_TIME);
    this.mailer.sentMails = [];
    this.pushSender.sentPushes = [];
    await deleteAllRows(this.context.db.$client);
  }

  async stop() {
    await this.app.close();
    await this.context.db.$client.end();
    await dropDatabase(this.context.config.DATABASE_URL);
    await rm(this.context.config.MEDIA_DIRECTORY, { recursive: true, force: true });
  }

  createClient(token?: string) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const bindMethod = (method) => (url: string, payload?, headers?) =>
      this.app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
    return {
      get: bindMethod('GET'),
      post: bindMethod('POST'),
      put: bindMethod('PUT'),
      patch: bindMethod('PATCH'),
      delete: bindMethod('DELETE'),
    };
  }

  /** Creates a signed-in user with a complete profile, and returns a client that acts as them. */
  async createTestUser(fields = {}) {
    const { db } = this.context;
    const [{ id, email }] = await db
      .insert(users)
      .values({
        email: `${randomUUID()}@example.com`,
        displayName: 'Test User',
        birthYear: 1997,
        sex: 'male',
        weightKg: 75,
        createdAt: formatInstant(this.clock.now()),
        ...fields,
      })
      .returning();
    const token = await issueToken(db, id, this.clock.now());
    return { id, email, token, ...this.createClient(token) };
  }

  runDueJobs() {
    return runDueJobs(this.context);
  }
}

/** Runs the API for one test file on its own database, which is empty at the start of each test. */
export function setUpTestServer(environment = {}) {
  const server = new TestServer();
  beforeAll(() => server.start(environment));
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}

export async function listTableNames(pool) {
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  return rows.map((row) => row.tablename);
}

// One statement, so that foreign keys are checked after every table is empty. It is faster than
// truncate, which creates new files.
async function deleteAllRows(pool) {
  const deletions = (await listTableNames(pool)).map(
    (name) => `deleted_${name} as (delete from ${name})`,
  );
  await pool.query(`with ${deletions.join(', ')} select`);
  // A killed server process leaves locked jobs, which `complete_jobs` skips.
  await pool.query(`
    select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs));
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);
}
