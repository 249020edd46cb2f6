import { z } from 'zod';

import { createTextSchema } from './common';

const AGE_RANGE = { min: 13, max: 100 } as const;
export const WEIGHT_KG_RANGE = { min: 30, max: 300 } as const;
export const RESTING_HR_RANGE = { min: 30, max: 110 } as const;
export const MAX_HR_RANGE = { min: 100, max: 230 } as const;
const MIN_HEART_RATE_RESERVE = 20;

export const displayNameSchema = createTextSchema('Your name', 50).min(1, 'Enter your name.');
export const sexSchema = z.enum(['female', 'male', 'unspecified']);
export type Sex = z.infer<typeof sexSchema>;

export const weightKgSchema = z
  .number('Enter a weight between 30 and 300 kg.')
  .min(WEIGHT_KG_RANGE.min)
  .max(WEIGHT_KG_RANGE.max);

export const restingHrSchema = z
  .int('Enter a resting heart rate between 30 and 110, as a whole number.')
  .min(RESTING_HR_RANGE.min)
  .max(RESTING_HR_RANGE.max);

export const maxHrSchema = z
  .int('Enter a maximum heart rate between 100 and 230, as a whole number.')
  .min(MAX_HR_RANGE.min)
  .max(MAX_HR_RANGE.max);

export function getBirthYearRange(currentYear: number): { min: number; max: number } {
  return { min: currentYear - AGE_RANGE.max, max: currentYear - AGE_RANGE.min };
}

export function createBirthYearSchema(currentYear: number): z.ZodInt {
  const { min, max } = getBirthYearRange(currentYear);
  return z
    .int(`Enter a birth year between ${min} and ${max}. Exerta is for ages 13 to 100.`)
    .min(min)
    .max(max);
}

export const HEART_RATE_RESERVE_MESSAGE = `Your maximum heart rate must be at least ${MIN_HEART_RATE_RESERVE} above your resting heart rate.`;

export function hasValidHeartRateReserve(profile: {
  restingHr: number;
  maxHr: number | null;
}): boolean {
  return profile.maxHr === null || profile.maxHr - profile.restingHr >= MIN_HEART_RATE_RESERVE;
}

/** The body measurements that a user enters. A null `maxHr` is estimated from age. */
export interface BodyProfile {
  birthYear: number;
  sex: Sex;
  weightKg: number;
  restingHr: number;
  maxHr: number | null;
}

/** The profile as it was when a workout was recorded. */
export const workoutProfileSchema = z
  .object({
    // A user who signed up at the maximum age keeps recording in later years.
    age: z.int().min(AGE_RANGE.min).max(130),
    sex: sexSchema,
    weightKg: weightKgSchema,
    restingHr: restingHrSchema,
    maxHr: maxHrSchema,
  })
  .refine(hasValidHeartRateReserve, { path: ['maxHr'], error: HEART_RATE_RESERVE_MESSAGE });
export type WorkoutProfile = z.infer<typeof workoutProfileSchema>;
