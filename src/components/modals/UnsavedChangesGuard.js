import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useImperativeHandle, useRef, useState} from 'react';
import ConfirmDialog from './ConfirmDialog';

/**
 * Asks before the screen is removed while hasUnsavedChanges. To navigate right
 * after a save, before the next render, call ref.current.allowLeaving() first.
 */
const UnsavedChangesGuard = ({
  hasUnsavedChanges,
  message = 'What you entered here will be lost.',
  onDiscard,
  ref,
}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowedRef = useRef(false);

  useImperativeHandle(ref, () => ({
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  }));

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const handleDiscardConfirm = () => {
    onDiscard?.();
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={handleDiscardConfirm}
      onClose={() => setBlockedAction(null)}
    />
  );
};

export default UnsavedChangesGuard;
