import { date, index, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import { instant } from '../db/columns';

export const nudges = pgTable(
  'nudges',
  {
    id: uuid().primaryKey(),
    fromId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    toId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sentAt: instant().notNull(),
    /** The sender's date. */
    localDate: date().notNull(),
  },
  (table) => [uniqueIndex().on(table.fromId, table.localDate, table.toId), index().on(table.toId)],
);
