import { bigint, date, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';

/**
 * A histogram of each date's `dailyTotals.leaderboardScore`, which the trigger function
 * `update_score_buckets` maintains. A global rank sums buckets instead of counting users.
 */
export const scoreBuckets = pgTable(
  'score_buckets',
  {
    localDate: date().notNull(),
    /** The highest score that falls in the bucket; see the SQL function `get_bucket_max_score`. */
    maxScore: bigint({ mode: 'number' }).notNull(),
    userCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.localDate, table.maxScore] })],
);
