import type { LocalDate } from '@exerta/domain/localDate';
import { parseDecimal } from '@exerta/domain/parseDecimal';
import { challengeCreateSchema, type ChallengeCreate } from '@exerta/domain/schemas/challenge';
import { z } from 'zod';

import { buildWindow, START_DAYS } from './challengeDates';

const formValuesSchema = z.object({
  id: z.string(),
  title: z.string(),
  minEffort: z.number(),
  targetMinutes: z.string(),
  startDay: z.enum(START_DAYS),
  dayCount: z.number(),
});

/** Converts the form's values to the body of `POST /challenges`, and applies that body's rules. */
export function createChallengeFormSchema(
  today: LocalDate,
): z.ZodType<ChallengeCreate, z.infer<typeof formValuesSchema>> {
  return formValuesSchema
    .transform(({ startDay, dayCount, targetMinutes, ...fields }) => ({
      ...fields,
      ...buildWindow(startDay, dayCount, today),
      targetMinutes: parseMinutes(targetMinutes) ?? NaN,
    }))
    .pipe(challengeCreateSchema);
}

// A separator is refused because "1,000" would otherwise read as 1 minute.
function parseMinutes(text: string): number | null {
  return /[.,]/.test(text) ? null : parseDecimal(text);
}
