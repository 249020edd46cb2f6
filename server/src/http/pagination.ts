import { idSchema, instantSchema, type Page } from '@exerta/domain/schemas/common';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { createValidationError } from './errors';

/** The sort key of a list that is ordered by an instant in UTC and then by ID. */
export const timeCursorSchema = z.tuple([instantSchema.endsWith('Z'), idSchema]);

/** Builds a page from `rows`, which the query limits to `limit` + 1 to detect a next page. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getSortKey(lastItem)) : null };
}

export function decodeCursor<SortKey>(cursor: string, schema: z.ZodType<SortKey>): SortKey {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError('cursor', 'This list is out of date. Pull down to refresh it.');
  }
}

/** Matches the rows after `cursor` in a list that is ordered newest first. */
export function isOlderThanCursor(
  timeColumn: Column,
  idColumn: Column,
  cursor: string | undefined,
): SQL | undefined {
  if (!cursor) return undefined;
  const [time, id] = decodeCursor(cursor, timeCursorSchema);
  return sql`(${timeColumn}, ${idColumn}) < (${time}, ${id})`;
}

function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}
