import { z } from 'zod';

const configSchema = z.object({
  DATABASE_URL: z.string('expected a postgres:// URL').regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('expected a sender address').includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' }),
  MEDIA_DIRECTORY: z.string('expected a directory path').min(1),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.stringbool('expected true or false').default(false),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(300),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  ADMIN_TOKEN: z.string().min(32, 'expected at least 32 characters').optional(),
});
export type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. An empty variable is unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}
