import type { PostKind } from '@exerta/domain/schemas/post';
import type { RouteShape } from '@exerta/domain/workout/routeShape';
import { index, integer, json, pgTable, primaryKey, real, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import { instant } from '../db/columns';
import { workouts } from '../workouts/tables';

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<PostKind>().notNull(),
    text: text().notNull(),
    /** In display order. */
    photoFileNames: text().array().notNull(),
    firstPhotoAspectRatio: real(),
    workoutId: uuid().references(() => workouts.id, { onDelete: 'cascade' }),
    /** The workout's anonymized route, stored here so that a card needs no samples. */
    routeShape: json().$type<RouteShape>(),
    likeCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.createdAt, table.id, table.userId),
    index().on(table.workoutId),
  ],
);

export const likes = pgTable(
  'likes',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  // `userId` comes first, so that a page of the feed finds the viewer's likes side by side.
  (table) => [primaryKey({ columns: [table.userId, table.postId] }), index().on(table.postId)],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.postId, table.createdAt, table.id), index().on(table.userId)],
);
