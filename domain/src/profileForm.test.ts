import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildWorkoutProfile } from './profile';
import { createProfileFormSchema, previewProfile } from './profileForm';
import { workoutProfileSchema } from './schemas/profile';

const schema = createProfileFormSchema(2027, 'metric', null);
const values = {
  displayName: ' Lee ',
  birthYear: '1997 ',
  sex: 'female',
  weight: '72,5',
  restingHr: ' 60',
  maxHr: ' ',
} as const;

it('parses a profile as people type it', () => {
  expect(schema.parse(values)).toEqual({
    displayName: 'Lee',
    birthYear: 1997,
    sex: 'female',
    weightKg: 72.5,
    restingHr: 60,
    maxHr: null,
  });
});

it.each([
  [{ displayName: ' ' }, 'displayName', 'Enter your name'],
  [{ birthYear: '' }, 'birthYear', 'between 1927 and 2014'],
  [{ birthYear: '97' }, 'birthYear', 'between 1927 and 2014'],
  [{ birthYear: '2015' }, 'birthYear', 'between 1927 and 2014'],
  [{ weight: '7' }, 'weight', 'between 30 and 300 kg'],
  [{ restingHr: '60,5' }, 'restingHr', 'as a whole number'],
  [{ maxHr: 'high' }, 'maxHr', 'between 100 and 230'],
  [{ restingHr: '100', maxHr: '119' }, 'maxHr', 'at least 20 above'],
])('rejects %j at %s with a message that says "%s"', (changes, fieldName, expectedText) => {
  expect(schema.safeParse({ ...values, ...changes }).error.issues).toMatchObject([
    { path: [fieldName], message: expect.stringContaining(expectedText) },
  ]);
});

it('accepts only profiles that a workout can be saved with', () => {
  const heartRateFields = fc.record({
    birthYear: fc.integer({ min: 1920, max: 2020 }).map(String),
    restingHr: fc.integer({ min: 25, max: 115 }).map(String),
    maxHr: fc.option(fc.integer({ min: 95, max: 235 }).map(String), { nil: '' }),
  });
  fc.assert(
    fc.property(heartRateFields, (changes) => {
      const { success, data } = schema.safeParse({ ...values, ...changes });
      fc.pre(success);

      expect(workoutProfileSchema.safeParse(buildWorkoutProfile(data, 2027)).success).toBe(true);
    }),
  );
});

it('previews the estimated maximum while none is entered', () => {
  expect(previewProfile(values, 2027).heartRates).toEqual({ restingHr: 60, maxHr: 187 });
});

it('previews an entered maximum', () => {
  expect(previewProfile({ ...values, maxHr: '199' }, 2027).heartRates.maxHr).toBe(199);
});

it.each([{ maxHr: '19' }, { birthYear: '199' }, { restingHr: '100', maxHr: '110' }])(
  'previews no heart rates for %j',
  (changes) => {
    expect(previewProfile({ ...values, ...changes }, 2027).heartRates).toBeNull();
  },
);
