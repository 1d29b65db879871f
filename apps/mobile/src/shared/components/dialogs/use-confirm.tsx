import { useEffect, useState } from 'react';
import { ConfirmDialog, type ConfirmOptions } from './confirm-dialog';
import { useDialogQueue } from './dialog-queue';

/** Resolves with the student's answer, once the dialog has left the screen. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

/** A question that is still open when its component unmounts counts as cancelled. */
export function useConfirm(): Confirm {
  const addDialog = useDialogQueue((queue) => queue.add);
  const [unanswered] = useState(() => new Set<(isConfirmed: boolean) => void>());

  useEffect(() => {
    return () => unanswered.forEach((answer) => answer(false));
  }, [unanswered]);

  return (options) =>
    new Promise((resolve) => {
      const close = addDialog((overlay) => (
        <ConfirmDialog overlay={overlay} options={options} onAnswer={answer} />
      ));
      unanswered.add(answer);

      function answer(isConfirmed: boolean): void {
        const isFirstAnswer = unanswered.delete(answer);
        if (isFirstAnswer) void close().then(() => resolve(isConfirmed));
      }
    });
}
