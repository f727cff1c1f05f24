import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Column } from './Stack';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Aborting closes the sheet and resolves to false. */
  signal?: AbortSignal;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation>(() =>
  Promise.reject(new Error('useConfirmation requires a ConfirmationProvider ancestor.')),
);

/** Returns a function that asks before an irreversible action and resolves to the answer. */
export function useConfirmation(): RequestConfirmation {
  return use(ConfirmationContext);
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<Confirmation & { resolve: (answer: boolean) => void }>();
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) =>
      new Promise((resolve) => {
        const newRequest = { ...confirmation, resolve };
        setRequest(newRequest);
        confirmation.signal?.addEventListener('abort', () => {
          setRequest((openRequest) => (openRequest === newRequest ? undefined : openRequest));
          resolve(false);
        });
      }),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    setRequest(undefined);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Sheet
          title={request.title}
          subtitle={request.message}
          onClose={() => resolveRequest(false)}
        >
          <Column gap="sm">
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'destructive' : 'primary'}
              onPress={() => resolveRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? 'Cancel'}
              variant="secondary"
              onPress={() => resolveRequest(false)}
            />
          </Column>
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
