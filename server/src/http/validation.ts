import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';

import { ApiError } from './errors';

const MAX_DETAIL_COUNT = 10;

/** Replaces zod's technical wording where a schema has no message for users. */
const FALLBACK_MESSAGE = 'Some of this information is missing or not valid.';

const { localeError: describeIssue } = z.locales.en();

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    truncateInvalidArrays(schema, input);
    const technicalMessages = new Set<unknown>();
    const result = schema.safeParse(input, {
      // zod calls this only for an issue whose schema has no message of its own.
      error: (issue) => {
        const message = describeIssue(issue);
        technicalMessages.add(message);
        return message;
      },
    });
    if (result.success) return { value: result.data };

    const details = result.error.issues
      .slice(0, MAX_DETAIL_COUNT)
      .map(({ path, message }) => ({ path: path.join('.'), message }));
    const userMessage = details.find(({ message }) => !technicalMessages.has(message))?.message;
    return { error: new ApiError(400, 'invalid_input', userMessage ?? FALLBACK_MESSAGE, details) };
  };

/**
 * Ends each array field of `input` at its first invalid item. zod describes every invalid item,
 * which for a workout's samples can exhaust the server's memory.
 */
function truncateInvalidArrays(schema: z.ZodType, input: unknown): void {
  if (!(schema instanceof z.ZodObject) || typeof input !== 'object' || input === null) return;
  for (const [name, fieldSchema] of Object.entries(schema.shape)) {
    const arraySchema = fieldSchema instanceof z.ZodOptional ? fieldSchema.unwrap() : fieldSchema;
    const items: unknown = Reflect.get(input, name);
    if (!(arraySchema instanceof z.ZodArray) || !Array.isArray(items)) continue;
    const invalidIndex = items.findIndex((item) => !z.validate(arraySchema.element, item));
    if (invalidIndex !== -1) items.length = invalidIndex + 1;
  }
}
