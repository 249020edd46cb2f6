import type { ServerContext } from '../context';
import type { App } from '../http/routes';

export function registerPostRoutes(_app: App, _context: ServerContext): void {}
