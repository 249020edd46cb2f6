import type { ServerContext } from '@exerta/server/context';

import type { LoginUsers } from './seedHistories';
import type { Members } from './seedPeople';

export async function seedPosts(
  _context: ServerContext,
  _logins: LoginUsers,
  _members: Members,
): Promise<void> {}
