import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/** The parts of a library's message that can hold a user's data. */
const SENSITIVE_PATTERNS = [
  // drizzle appends the query's parameters.
  /(?<=Failed query: ).*/gs,
  // PostgreSQL, JSON.parse and node:fs quote the value or path that they refuse.
  /["'].*["']/gs,
  // An SMTP reply can repeat the recipient, and the subject with its sign-in code.
  /\S{1,256}@\S+/g,
  /\b\d{6}\b/g,
];

/** Other fields, such as drizzle's `params` and PostgreSQL's `detail`, hold row values. */
const LOGGED_ERROR_FIELDS = ['code', 'constraint', 'query', 'table'];

/** Writes JSON lines without tokens, sign-in codes, email addresses or coordinates. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    { serializers: { msg: redactText, err: serializeError, req: serializeRequest } },
    destination,
  );
}

export function redactText(value: unknown): string {
  return SENSITIVE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '[redacted]'),
    String(value),
  );
}

// The URL holds search text and photo names, so only the route's pattern is logged.
function serializeRequest({ method, routeOptions }: FastifyRequest): object {
  return { method, route: routeOptions.url };
}

function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: redactText(error) };
  const fields = Object.entries(error).filter(([name]) => LOGGED_ERROR_FIELDS.includes(name));
  return {
    type: error.constructor.name,
    message: redactText(error.message),
    ...Object.fromEntries(fields),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
