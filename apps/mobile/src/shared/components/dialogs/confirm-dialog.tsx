import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../controls/button';
import { Text } from '../display/text';
import { useOverlay, type Overlay } from '../overlays/use-overlay';
import { Dialog } from './dialog';

export interface Warning {
  title: string;
  message: string;
  /** Names the loss, such as "Delete question". */
  confirmLabel: string;
  /** Shown under the message. */
  details?: ReactNode;
}

export interface Confirmation {
  /** Resolves with the student's answer, once the dialog has left the screen. */
  ask: (warning: Warning) => Promise<boolean>;
  answer: (isConfirmed: boolean) => void;
  warning: Warning | null;
  overlay: Overlay;
}

export function useConfirmation(): Confirmation {
  const overlay = useOverlay();
  const [warning, setWarning] = useState<Warning | null>(null);
  const resolveAnswer = useRef<(isConfirmed: boolean) => void>(null);

  function ask(next: Warning): Promise<boolean> {
    setWarning(next);
    overlay.open();
    return new Promise((resolve) => {
      resolveAnswer.current = resolve;
    });
  }

  function answer(isConfirmed: boolean): void {
    overlay.closeThen(() => resolveAnswer.current?.(isConfirmed));
  }

  return { ask, answer, warning, overlay };
}

export function ConfirmDialog({ confirmation }: { confirmation: Confirmation }): ReactNode {
  const { overlay, warning, answer } = confirmation;
  if (!warning) return null;

  return (
    <Dialog
      overlay={overlay}
      icon="warning"
      title={warning.title}
      isDestructive
      actions={
        <Button kind="destructive" label={warning.confirmLabel} onPress={() => answer(true)} />
      }
      onCancel={() => answer(false)}
    >
      <Text color="textMuted">{warning.message}</Text>
      {warning.details}
    </Dialog>
  );
}
