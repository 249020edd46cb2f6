import { z } from 'zod';

import { UNIT_SYSTEMS } from '../units';
import { idSchema, instantSchema, localDateSchema, timeZoneSchema } from './common';
import {
  displayNameSchema,
  maxHrSchema,
  restingHrSchema,
  sexSchema,
  weightKgSchema,
  type BodyProfile,
} from './profile';

/** The signed-in user's own account. Profile fields are null until profile setup. */
export const userSchema = z.object({
  id: idSchema,
  authId: z.string().describe('The identifier used to sign in, which is the email address.'),
  email: z.string(),
  hasPassword: z.boolean(),
  displayName: z.string().nullable(),
  birthYear: z.int().nullable(),
  sex: sexSchema,
  weightKg: z.number().nullable(),
  restingHr: z.int(),
  maxHr: z.int().nullable(),
  effectiveMaxHr: z.int().nullable(),
  isCoach: z.boolean(),
  units: z.enum(UNIT_SYSTEMS),
  timeZone: z.string(),
  pushToken: z.string().nullable(),
  createdAt: instantSchema,
  streak: z.object({ current: z.int(), best: z.int(), lastDay: localDateSchema.nullable() }),
});
export type User = z.infer<typeof userSchema>;

/** A user who has completed profile setup. */
export type OnboardedUser = User & BodyProfile & { displayName: string; effectiveMaxHr: number };

export function isOnboarded(user: User): user is OnboardedUser {
  return user.displayName !== null && user.birthYear !== null && user.weightKg !== null;
}

export const userUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    // The valid range depends on the current year; see createBirthYearSchema.
    birthYear: z.number(),
    sex: sexSchema,
    weightKg: weightKgSchema,
    restingHr: restingHrSchema,
    maxHr: maxHrSchema.nullable(),
    isCoach: z.boolean(),
    units: z.enum(UNIT_SYSTEMS),
    timeZone: timeZoneSchema,
    pushToken: z
      .string()
      .regex(/^[!-~]{1,1024}$/)
      .nullable(),
  })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;
