import { useIsFocused } from 'expo-router';
import { Fragment, useEffect, type ReactNode } from 'react';
import { useDialogQueue } from './dialog-queue';

/**
 * Draws the first dialog of the queue. Every screen mounts a host and only the focused one draws,
 * because iOS may not show a modal of the root's over a full-screen route.
 */
export function DialogHost(): ReactNode {
  const isFocused = useIsFocused();
  const dialog = useDialogQueue(({ dialogs }) => (isFocused ? dialogs[0] : undefined));
  useEffect(() => dialog?.overlay.open(), [dialog]);

  return dialog && <Fragment key={dialog.id}>{dialog.content}</Fragment>;
}
