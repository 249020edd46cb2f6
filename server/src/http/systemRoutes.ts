import { sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { App } from './routes';

export function registerSystemRoutes(app: App, { db }: ServerContext): void {
  app.get('/health', { config: { access: 'public' } }, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });

  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
}
