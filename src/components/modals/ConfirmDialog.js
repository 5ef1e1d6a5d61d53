import {useActionAfterClose} from '../../hooks/useActionAfterClose';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Dialog from './Dialog';

/** onClose is called for either answer; onConfirm runs after the dialog has closed. */
const ConfirmDialog = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) => {
  const {closeWithAction, runPendingAction} = useActionAfterClose(onClose);

  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      message={message}
      onClose={onClose}
      onClosed={runPendingAction}>
      {children}
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={() => closeWithAction(onConfirm)}
        />
      </ButtonRow>
    </Dialog>
  );
};

export default ConfirmDialog;
