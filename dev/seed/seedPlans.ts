import type { ServerContext } from '@exerta/server/context';

import type { LoginUsers } from './seedHistories';

export async function seedPlans(_context: ServerContext, _logins: LoginUsers): Promise<void> {}
