import { idSchema, instantSchema, type Page, type PageQuery } from '@exerta/domain/schemas/common';
import { and, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import { createValidationError } from './errors';

/** In a prepared query for one page: `limit` + 1, because the extra row reveals a next page. */
export const ROW_LIMIT = sql.placeholder('rowLimit');

/** In a prepared query for one page: the sort value and the ID of the previous page's last row. */
export const CURSOR_KEY = sql`(${sql.placeholder('cursorValue')}, ${sql.placeholder('cursorId')})`;

/** The order of a list, which is by one value and then by ID. */
interface SortOrder {
  cursorSchema: z.ZodType<[value: string | number, id: string]>;
  /** Precedes every row, so that the first page uses the same query as the others. */
  startValue: string | number;
}

const timeCursorSchema = z.tuple([instantSchema.endsWith('Z'), idSchema]);

export const NEWEST_FIRST: SortOrder = { cursorSchema: timeCursorSchema, startValue: 'infinity' };
export const OLDEST_FIRST: SortOrder = { cursorSchema: timeCursorSchema, startValue: '-infinity' };
export const HIGHEST_FIRST: SortOrder = {
  cursorSchema: z.tuple([z.int(), idSchema]),
  startValue: Number.MAX_SAFE_INTEGER,
};

/** Returns the values of the placeholders in `ROW_LIMIT` and `CURSOR_KEY`. */
export function getPageValues(
  { cursor, limit }: PageQuery,
  { cursorSchema, startValue }: SortOrder,
): Record<string, unknown> {
  const [cursorValue, cursorId] = cursor ? decodeCursor(cursor, cursorSchema) : [startValue, null];
  return { cursorValue, cursorId, rowLimit: limit + 1 };
}

/** Matches the rows after the cursor in a list with a descending order. */
export function isBelowCursor(sortValue: SQLWrapper, id: SQLWrapper): SQL {
  return sql`(${sortValue}, ${id}) < ${CURSOR_KEY}`;
}

/** Limits `query` to one page of the rows that match `condition`, by descending `sortValue` and `id`. */
export function limitToDescendingPage<Query extends PgSelect>(
  query: Query,
  condition: SQL | undefined,
  [sortValue, id]: [SQLWrapper, SQLWrapper],
): Query {
  return query
    .where(and(condition, isBelowCursor(sortValue, id)))
    .orderBy(desc(sortValue), desc(id))
    .limit(ROW_LIMIT);
}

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

function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}
