import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useConfirmation, type Confirmation, type Warning } from './confirm-dialog';

export interface LeaveGuard {
  /** For the screen's `ConfirmDialog`. */
  confirmation: Confirmation;
  /** The work has been saved, so the screen may be left without the question. */
  allowLeaving: () => void;
}

/** Asks before a screen with unsaved work is left, by its own button or the system's. */
export function useLeaveGuard(hasUnsavedWork: boolean, warning: Warning): LeaveGuard {
  // The root's, because a nested screen would sign the action with a key that the root stack lacks.
  const navigation = useNavigationContainerRef();
  const confirmation = useConfirmation();
  const mayLeave = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    const answer = mayLeave.current ? Promise.resolve(true) : confirmation.ask(warning);
    void answer.then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  function allowLeaving(): void {
    mayLeave.current = true;
  }

  return { confirmation, allowLeaving };
}
