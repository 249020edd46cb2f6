import type { ReportReason } from '@exerta/domain/schemas/contentReport';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import { instant } from '../db/columns';
import { comments, posts } from '../posts/tables';

/** Open reports. Removing the content, or dismissing the report, deletes the row. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    reason: text().$type<ReportReason>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('reports_reporter_content_unique')
      .on(table.reporterId, table.postId, table.commentId)
      .nullsNotDistinct(),
    index().on(table.postId),
    index().on(table.commentId),
    index().on(table.createdAt, table.id),
  ],
);
