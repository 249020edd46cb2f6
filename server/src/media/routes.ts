import type { ServerContext } from '../context';
import type { App } from '../http/routes';

export async function registerMediaRoutes(_app: App, _context: ServerContext): Promise<void> {}
