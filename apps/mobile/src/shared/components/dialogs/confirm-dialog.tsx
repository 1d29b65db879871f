import type { ReactNode } from 'react';
import { useTranslation } from '@/shared/i18n/use-translation';
import { Button } from '../controls/button';
import { Text } from '../display/text';
import type { Overlay } from '../overlays/use-overlay';
import { Dialog } from './dialog';

export interface ConfirmOptions {
  title: string;
  message: string;
  /** Names the outcome, such as "Delete question". */
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog is red unless this says that nothing will be lost. */
  isHarmless?: boolean;
  /** Shown under the message. */
  details?: ReactNode;
}

interface ConfirmDialogProps {
  overlay: Overlay;
  options: ConfirmOptions;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ overlay, options, onAnswer }: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel, isHarmless, details } = options;

  return (
    <Dialog
      overlay={overlay}
      icon={isHarmless ? 'info' : 'warning'}
      title={title}
      isDestructive={!isHarmless}
      onRequestClose={() => onAnswer(false)}
      actions={
        <>
          <Button
            kind={isHarmless ? 'solid' : 'destructive'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            kind="outline"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
      {details}
    </Dialog>
  );
}
