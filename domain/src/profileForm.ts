import { z } from 'zod';

import type { HeartRateProfile } from './effort';
import { estimateMaxHr } from './profile';
import {
  createNumberTextSchema,
  createQuantityTextSchema,
  formatQuantityText,
  type QuantityField,
} from './quantityField';
import type { User } from './schemas/account';
import {
  createBirthYearSchema,
  displayNameSchema,
  hasValidHeartRateReserve,
  HEART_RATE_RESERVE_MESSAGE,
  maxHrSchema,
  restingHrSchema,
  sexSchema,
  WEIGHT_KG_RANGE,
  type BodyProfile,
  type Sex,
} from './schemas/profile';
import { WEIGHT_UNITS, type Units } from './units';

/** The profile as typed. `weight` is in the user's unit, and an empty `maxHr` is estimated. */
export interface ProfileFormValues {
  displayName: string;
  birthYear: string;
  sex: Sex;
  weight: string;
  restingHr: string;
  maxHr: string;
}

export type ProfileUpdate = BodyProfile & { displayName: string };

/** What follows from a profile while it is typed. A field is null until its inputs are valid. */
export interface ProfilePreview {
  age: number | null;
  estimatedMaxHr: number | null;
  heartRates: HeartRateProfile | null;
  isMaxHrEstimated: boolean;
}

export function getWeightField(units: Units): QuantityField {
  const { symbol, kilograms } = WEIGHT_UNITS[units];
  return {
    description: 'a weight',
    range: WEIGHT_KG_RANGE,
    unitSymbol: symbol,
    unitSize: kilograms,
  };
}

export function buildProfileFormValues(user: User, units: Units): ProfileFormValues {
  return {
    displayName: user.displayName ?? '',
    birthYear: String(user.birthYear ?? ''),
    sex: user.sex,
    weight: formatQuantityText(getWeightField(units), user.weightKg),
    restingHr: String(user.restingHr),
    maxHr: String(user.maxHr ?? ''),
  };
}

const restingHrTextSchema = createNumberTextSchema(restingHrSchema);

const maxHrTextSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(createNumberTextSchema(maxHrSchema).nullable());

export function createProfileFormSchema(
  currentYear: number,
  units: Units,
  storedWeightKg: number | null,
): z.ZodType<ProfileUpdate, ProfileFormValues> {
  return z
    .object({
      displayName: displayNameSchema,
      birthYear: createBirthYearTextSchema(currentYear),
      sex: sexSchema,
      weight: createQuantityTextSchema(getWeightField(units), storedWeightKg),
      restingHr: restingHrTextSchema,
      maxHr: maxHrTextSchema,
    })
    .refine(hasValidHeartRateReserve, { path: ['maxHr'], error: HEART_RATE_RESERVE_MESSAGE })
    .transform(({ weight, ...fields }) => ({ ...fields, weightKg: weight }));
}

export function previewProfile(
  values: Partial<ProfileFormValues>,
  currentYear: number,
): ProfilePreview {
  const birthYear = createBirthYearTextSchema(currentYear).safeParse(values.birthYear).data;
  const restingHr = restingHrTextSchema.safeParse(values.restingHr).data;
  const enteredMaxHr = maxHrTextSchema.safeParse(values.maxHr).data;

  const age = birthYear === undefined ? null : currentYear - birthYear;
  const estimatedMaxHr = age === null ? null : estimateMaxHr(age);
  const isMaxHrEstimated = enteredMaxHr === null;
  const maxHr = isMaxHrEstimated ? estimatedMaxHr : enteredMaxHr;
  const heartRates =
    restingHr && maxHr && hasValidHeartRateReserve({ restingHr, maxHr })
      ? { restingHr, maxHr }
      : null;
  return { age, estimatedMaxHr, heartRates, isMaxHrEstimated };
}

function createBirthYearTextSchema(currentYear: number): z.ZodType<number, string> {
  return createNumberTextSchema(createBirthYearSchema(currentYear));
}
