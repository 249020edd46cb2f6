import { z } from 'zod';

import { formatNumber } from '../format';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

// ISO 8601 allows year 0000, which PostgreSQL rejects, and date arithmetic can leave year 9999.
function isSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '3000';
}

// 35 characters hold nanoseconds and an offset. PostgreSQL rejects a very long fraction.
export const instantSchema = z.iso.datetime({ offset: true }).max(35).refine(isSupportedYear);
export const localDateSchema = z.iso.date().refine(isSupportedYear);

/** An IANA name. The server, which alone converts time zones, checks that it exists. */
export const timeZoneSchema = z.string().min(1).max(64);

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

export const pageQuerySchema = z.object({
  cursor: z.string().max(512).optional(),
  limit: z.coerce.number().int().min(1).max(100, 'A page holds at most 100 items.').default(20),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item, Item>,
): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Counts Unicode code points, so that an emoji does not count as two characters. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** NUL and unpaired surrogates. With the `u` flag, a pair is one code point and does not match. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Returns a schema for typed text: trimmed, and without characters that PostgreSQL rejects. */
export function createTextSchema(fieldLabel: string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, '').trim())
    .refine(
      // A character has at most 2 code units. Counting 16 MB of them would allocate 128 MB.
      (text) => text.length <= 2 * maxLength && countCharacters(text) <= maxLength,
      `${fieldLabel} can have at most ${formatNumber(maxLength)} characters.`,
    );
}
