import Constants from 'expo-constants';
import { z } from 'zod';

const DEVELOPMENT_API_PORT = 3000;

const extraSchema = z
  .object({ apiBaseUrl: z.string(), termsUrl: z.url(), privacyPolicyUrl: z.url() })
  .partial();

export function getAppConfig(): z.infer<typeof extraSchema> & { version: string | undefined } {
  return {
    ...extraSchema.parse(Constants.expoConfig?.extra),
    version: Constants.expoConfig?.version,
  };
}

/** Without `API_BASE_URL`, a build that loads its code from Expo uses the API on that machine. */
export function getApiBaseUrl(): string {
  const { apiBaseUrl } = getAppConfig();
  if (apiBaseUrl) return apiBaseUrl;
  const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];
  if (!developmentHost) throw new Error('API_BASE_URL must be set when the app is built');
  return `http://${developmentHost}:${DEVELOPMENT_API_PORT}`;
}
