import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Checks a response and removes every field that its schema does not name. The type provider's own
 * serializer encodes instead of parsing, which zod cannot compile and is several times slower.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (data) => JSON.stringify(compiledSchema.parse(data));
};
