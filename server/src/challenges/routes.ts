import type { ServerContext } from '../context';
import type { App } from '../http/routes';

export function registerChallengeRoutes(_app: App, _context: ServerContext): void {}
