import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useConfirmation, type Confirmation } from '../dialogs/confirm-dialog';

export interface LeaveGuard {
  /** For the screen's `ConfirmDialog`. */
  confirmation: Confirmation;
  /** The work has been saved, so the screen may be left without the question. */
  allowLeaving: () => void;
  /** Asks the same question for another step that would lose the work. */
  mayDiscard: () => Promise<boolean>;
}

/** Asks before a screen with unsaved work is left, by its own button or the system's. */
export function useLeaveGuard(hasUnsavedWork: boolean, whatIsLost: string): LeaveGuard {
  // The root's, because a nested screen would sign the action with a key that the root stack lacks.
  const navigation = useNavigationContainerRef();
  const confirmation = useConfirmation();
  const mayLeave = useRef(false);
  const { t } = useTranslation();
  const warning = {
    title: t('common.leaveTitle'),
    message: whatIsLost,
    confirmLabel: t('common.discard'),
  };

  async function mayDiscard(): Promise<boolean> {
    return !hasUnsavedWork || mayLeave.current || confirmation.ask(warning);
  }

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    void mayDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  function allowLeaving(): void {
    mayLeave.current = true;
  }

  return { confirmation, allowLeaving, mayDiscard };
}
