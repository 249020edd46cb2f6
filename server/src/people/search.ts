import type { Page } from '@exerta/domain/schemas/common';
import type { PeopleSearchQuery, Person } from '@exerta/domain/schemas/people';
import { and, eq, ne, sql } from 'drizzle-orm';
import { z } from 'zod';

import { hasFinishedProfile, personColumns } from './queries';
import { nameTerms } from './tables';
import { users } from '../account/tables';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';
import { buildPage, decodeCursor, ROW_LIMIT } from '../http/pagination';
import { canViewPerson, VIEWER_ID } from '../visibility';

// The sort key holds a name, which can exceed the length of a cursor.
const offsetCursorSchema = z.int32().min(0);

const MAX_CODE_POINT = '\u{10FFFF}';

/** Finds the names that have a term starting with the longest typed word and contain the others. */
const selectMatchingPeople = prepareQuery('select_matching_people', (db) => {
  const typedWords = sql`regexp_split_to_table(normalize_search_text(${sql.placeholder('query')}), '\\s+') as word`;
  const prefix = sql`(select word from ${typedWords} where word <> '' order by length(word) desc limit 1)`;
  const term = sql`${nameTerms.term} collate "C"`;

  const hasPrefix = sql`${term} between ${prefix} and ${prefix} || ${MAX_CODE_POINT}`;
  // Escaping follows normalization, which can itself produce `%`, `_` or a backslash.
  const containsAllWords = sql`${nameTerms.searchName} like all (array(
    select '%' || regexp_replace(word, '[%_\\\\]', '\\\\\\&', 'g') || '%' from ${typedWords}
  ))`;
  // Lists "Maya Mann" once for "ma".
  const isFirstMatchingTerm = sql`${term} = (
    select min(term collate "C") from name_terms as user_terms
    where user_id = ${nameTerms.userId} and starts_with(term, ${prefix})
  )`;

  return db
    .select(personColumns)
    .from(nameTerms)
    .innerJoin(users, eq(users.id, nameTerms.userId))
    .where(
      and(
        hasPrefix,
        containsAllWords,
        isFirstMatchingTerm,
        hasFinishedProfile,
        ne(users.id, VIEWER_ID),
        canViewPerson(VIEWER_ID, users.id),
      ),
    )
    .orderBy(term, nameTerms.searchName, nameTerms.userId)
    .limit(ROW_LIMIT)
    .offset(sql.placeholder('offset'));
});

export async function searchPeople(
  db: Database,
  viewerId: string,
  { query, cursor, limit }: PeopleSearchQuery,
): Promise<Page<Person>> {
  const offset = cursor ? decodeCursor(cursor, offsetCursorSchema) : 0;
  const rows = await selectMatchingPeople(db, { viewerId, query, offset, rowLimit: limit + 1 });
  return buildPage(rows, limit, () => offset + limit);
}
