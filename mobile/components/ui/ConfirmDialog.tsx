import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

interface Confirmation {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type OpenConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks a question and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation)
    throw new Error('useConfirmation must be called inside ConfirmationProvider');
  return requestConfirmation;
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (request) => new Promise((resolve) => setConfirmation({ ...request, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    setConfirmation(null);
    confirmation?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {confirmation && (
        <Dialog
          icon={confirmation.icon}
          iconColor={confirmation.isDestructive ? 'error' : undefined}
          title={confirmation.title}
          message={confirmation.message}
          onRequestClose={() => closeDialog(false)}>
          <Button
            variant={confirmation.isDestructive ? 'destructive' : 'primary'}
            label={confirmation.confirmLabel}
            onPress={() => closeDialog(true)}
          />
          <Button
            variant="raised"
            label={confirmation.cancelLabel ?? 'Cancel'}
            onPress={() => closeDialog(false)}
          />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}
