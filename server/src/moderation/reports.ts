import { formatInstant } from '@exerta/domain/clock';
import type { Page, PageQuery } from '@exerta/domain/schemas/common';
import type { ContentReport, NewContentReport } from '@exerta/domain/schemas/contentReport';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { reports } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';
import { createNotFoundError } from '../http/errors';
import { buildPage, getPageValues, limitToDescendingPage, NEWEST_FIRST } from '../http/pagination';
import { buildPhotoUrl } from '../media/photos';
import { lockVisiblePost } from '../posts/access';
import { isVisibleComment } from '../posts/comments';
import { comments, posts } from '../posts/tables';

/** Stores one report per reporter and content, which the reporter must be able to see. */
export function createReport(
  db: Database,
  reporterId: string,
  report: NewContentReport,
  now: number,
): Promise<void> {
  return db.transaction(async (transaction) => {
    const post = await lockVisiblePost(transaction, reporterId, report.postId);
    if (report.commentId !== null) {
      const [comment] = await transaction
        .select({ id: comments.id })
        .from(comments)
        .where(and(eq(comments.id, report.commentId), isVisibleComment(reporterId, post)))
        .for('key share');
      if (!comment) throw createNotFoundError('comment');
    }
    await transaction
      .insert(reports)
      .values({ ...report, reporterId, createdAt: formatInstant(now) })
      .onConflictDoNothing();
  });
}

const selectReports = prepareQuery('select_reports', (db) =>
  limitToDescendingPage(
    db
      .select({
        ...getTableColumns(reports),
        author: publicUserColumns,
        text: sql<string>`coalesce(${comments.text}, ${posts.text})`,
        photoFileNames: posts.photoFileNames,
      })
      .from(reports)
      .innerJoin(posts, eq(posts.id, reports.postId))
      .leftJoin(comments, eq(comments.id, reports.commentId))
      .innerJoin(users, eq(users.id, sql`coalesce(${comments.userId}, ${posts.userId})`))
      .$dynamic(),
    undefined,
    [reports.createdAt, reports.id],
  ),
);

export async function listReports(
  { db, config }: ServerContext,
  query: PageQuery,
): Promise<Page<ContentReport>> {
  const rows = await selectReports(db, getPageValues(query, NEWEST_FIRST));
  const items = rows.map(({ photoFileNames, ...report }) => ({
    ...report,
    photoUrls:
      report.commentId === null
        ? photoFileNames.map((fileName) => buildPhotoUrl(config, fileName))
        : [],
  }));
  return buildPage(items, query.limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function dismissReport(db: Database, reportId: string): Promise<void> {
  const { rowCount } = await db.delete(reports).where(eq(reports.id, reportId));
  if (rowCount === 0) throw createNotFoundError('report');
}
