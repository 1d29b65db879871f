import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useConfirm } from '../dialogs/use-confirm';

export interface LeaveGuard {
  /** The work has been saved, so the screen may be left without confirmation. */
  allowLeaving: () => void;
}

/** Asks before a screen with unsaved work is left, by its own button or the system's. */
export function useLeaveGuard(hasUnsavedWork: boolean, whatIsLost: string): LeaveGuard {
  // A nested screen's `dispatch` adds its route key to the action, and the root stack ignores an
  // action with a key that it does not know. So the action goes through the root navigator.
  const navigation = useNavigationContainerRef();
  const confirm = useConfirm();
  const mayLeave = useRef(false);
  const { t } = useTranslation();

  async function mayDiscard(): Promise<boolean> {
    if (!hasUnsavedWork || mayLeave.current) return true;
    return confirm({
      title: t('common.leaveTitle'),
      message: whatIsLost,
      confirmLabel: t('common.discard'),
    });
  }

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    void mayDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  function allowLeaving(): void {
    mayLeave.current = true;
  }

  return { allowLeaving };
}
