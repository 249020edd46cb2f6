import { formatInstant } from '@exerta/domain/clock';
import { buildWorkoutProfile } from '@exerta/domain/profile';
import type { WorkoutProfile } from '@exerta/domain/schemas/profile';
import { users } from '@exerta/server/account/tables';
import type { ServerContext } from '@exerta/server/context';
import { getOnlyRow } from '@exerta/server/db/rows';
import * as argon2 from '@node-rs/argon2';

import { TEST_PASSWORD } from './testLogins';

export interface SeedAccount extends Omit<WorkoutProfile, 'maxHr'> {
  email: string;
  displayName: string;
  isCoach?: boolean;
}

export interface SeedUser {
  id: string;
  email: string;
  timeZone: string;
  profile: WorkoutProfile;
}

/** Creates an account that signed up at `signUpTime`, with the password `TEST_PASSWORD`. */
export async function createSeedUser(
  { db, clock }: ServerContext,
  { age, ...account }: SeedAccount,
  timeZone: string,
  signUpTime = clock.now(),
): Promise<SeedUser> {
  const currentYear = new Date(clock.now()).getFullYear();
  const fields = { ...account, birthYear: currentYear - age, maxHr: null, timeZone };
  const rows = await db
    .insert(users)
    .values({
      ...fields,
      passwordHash: await argon2.hash(TEST_PASSWORD),
      createdAt: formatInstant(signUpTime),
    })
    .returning({ id: users.id, email: users.email });
  return { ...getOnlyRow(rows), timeZone, profile: buildWorkoutProfile(fields, currentYear) };
}
