import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** `Alert.alert` does nothing on the web, so questions are asked in a sheet. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a KitProvider above it');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState<Question & { resolve: (confirmed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  );

  function answer(confirmed: boolean): void {
    setOpen(undefined);
    open?.resolve(confirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Sheet
          visible
          title={open.title}
          onClose={() => answer(false)}
          footer={
            <>
              <Button
                label={open.confirmLabel}
                variant={open.destructive ? 'danger' : 'primary'}
                onPress={() => answer(true)}
              />
              <Button
                label={open.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={() => answer(false)}
              />
            </>
          }
        >
          {open.message ? <Text tone="secondary">{open.message}</Text> : null}
        </Sheet>
      )}
    </ConfirmContext>
  );
}
