import type { ReactNode } from 'react';

import { getErrorMessage, isNetworkError } from '@/api/errors';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      icon={isNetworkError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      isError
      title="This didn’t load"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
