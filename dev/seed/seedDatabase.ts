import { users } from '@exerta/server/account/tables';
import type { ServerContext } from '@exerta/server/context';

import { seedChallenges } from './seedChallenges';
import { seedHistories } from './seedHistories';
import { seedPeople } from './seedPeople';
import { seedPlans } from './seedPlans';
import { seedPosts } from './seedPosts';
import { runScheduledJobs } from '../server/devRoutes';

/** Fills a database that has no users with data that is dated relative to the server's clock. */
export async function seedDatabase(context: ServerContext, timeZone: string): Promise<void> {
  if ((await context.db.$count(users)) > 0) return;
  const logins = await seedHistories(context, timeZone);
  const members = await seedPeople(context, logins);
  await seedPosts(context, logins, members);
  await seedPlans(context, logins);
  await seedChallenges(context, logins, members);
  await runScheduledJobs(context);
}
