import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// The one visibility policy. Every query that returns or changes another user's data filters with
// these conditions, and a row that fails them is answered as not found.

/** In a prepared query: the ID of the user who makes the request. */
export const VIEWER_ID = sql.placeholder('viewerId');

/** A user ID as a value, a column or a placeholder. */
type UserId = string | SQLWrapper;

/**
 * Content is visible to its owner and the owner's followers. Blocking removes the follows in both
 * directions, so this also excludes blocked users.
 */
export function canViewContent(viewerId: UserId, ownerId: UserId): SQL<boolean> {
  return sql`(${ownerId} = ${viewerId} or exists (
    select from follows as viewer_follows
    where viewer_follows.follower_id = ${viewerId} and viewer_follows.followee_id = ${ownerId}
  ))`;
}

/** The rule of `canViewContent` for a list: it finds the rows through an index on `ownerId`. */
export function isVisibleOwner(viewerId: UserId, ownerId: UserId): SQL<boolean> {
  return sql`${ownerId} = any(
    array(select followee_id from follows where follower_id = ${viewerId}) || ${viewerId}::uuid
  )`;
}

/** A person is visible unless either of the two has blocked the other. */
export function canViewPerson(viewerId: UserId, personId: UserId): SQL<boolean> {
  return sql`${personId} not in (
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}
  )`;
}
