import { pino } from 'pino';

import { createTemporaryDatabase, dropDatabase } from './databases';
import { connectDatabase } from '../src/db/connection';
import { migrateDatabase } from '../src/migrate';

/** Migrates one database per test run. Each test file works on its own copy. */
export default async function createTemplateDatabase(project) {
  const logger = pino({ level: 'silent' });
  const templateUrl = await createTemporaryDatabase();
  const db = connectDatabase(templateUrl, logger);
  await migrateDatabase(db, logger);
  await db.$client.end();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
