import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errors';

import { Banner } from './Banner';

/** Shows why a form was not submitted, and nothing while `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  return error && <Banner icon="alert-circle" color="error" message={getErrorMessage(error)} />;
}
