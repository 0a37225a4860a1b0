import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { type ButtonVariant } from '@/components/Button';
import { Dialog, type DialogProps } from '@/components/Dialog';
import { Column } from '@/components/Layout';
import { type Option } from '@/components/options';

import { createRequiredContext } from './createRequiredContext';

interface DialogText {
  title: string;
  message: string;
  cancelLabel?: string;
}

interface DialogRequest<Value> extends DialogText {
  actions: (Option<Value> & { variant?: ButtonVariant })[];
}

export interface ConfirmationRequest extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface DialogContextValue {
  /** Resolves to the value of the chosen action, or to null if the candidate cancels. */
  showDialog: <Value>(request: DialogRequest<Value>) => Promise<Value | null>;
  confirmAction: (request: ConfirmationRequest) => Promise<boolean>;
}

const [DialogContext, useDialog] = createRequiredContext<DialogContextValue>('DialogContext');
export { useDialog };

/** Shows requested dialogs one at a time, in order. */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [[visibleDialog], setDialogs] = useState<DialogProps[]>([]);

  const value = useMemo((): DialogContextValue => {
    function showDialog<Value>({
      actions,
      cancelLabel = 'Cancel',
      ...text
    }: DialogRequest<Value>): Promise<Value | null> {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        function closeDialog(result: Value | null): void {
          setDialogs((dialogs) => dialogs.filter((other) => other !== dialog));
          resolve(result);
        }
        const dialog: DialogProps = {
          ...text,
          cancelLabel,
          actions: actions.map(({ value, ...button }) => ({
            ...button,
            onPress: () => closeDialog(value),
          })),
          onCancel: () => closeDialog(null),
        };
        setDialogs((dialogs) => [...dialogs, dialog]);
      });
    }

    async function confirmAction({
      confirmLabel,
      isDestructive,
      ...text
    }: ConfirmationRequest): Promise<boolean> {
      const variant = isDestructive ? 'destructive' : 'primary';
      return (
        (await showDialog({ ...text, actions: [{ value: true, label: confirmLabel, variant }] })) ??
        false
      );
    }

    return { showDialog, confirmAction };
  }, []);

  return (
    <DialogContext value={value}>
      <Column isFlexible collapsable={false} aria-hidden={visibleDialog !== undefined}>
        {children}
      </Column>
      {visibleDialog && <Dialog {...visibleDialog} />}
    </DialogContext>
  );
}
