import type { ServerContext } from '../context';
import type { App } from '../http/routes';

export function registerPlanRoutes(_app: App, _context: ServerContext): void {}
