import {useRef} from 'react';

/**
 * Defers an action until its modal has closed, because iOS presents one modal
 * at a time. Pass runPendingAction as the modal's onClosed.
 */
export const useActionAfterClose = onClose => {
  const pendingActionRef = useRef(null);

  const closeWithAction = action => {
    pendingActionRef.current = action;
    onClose();
  };

  const runPendingAction = () => {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.();
  };

  return {closeWithAction, runPendingAction};
};
