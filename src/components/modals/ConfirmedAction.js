import {useState} from 'react';
import {getErrorMessage} from '../../api/errorMessages';
import {useToast} from '../../context/ToastContext';
import {useAsyncPress} from '../../hooks/useAsyncPress';
import ConfirmDialog from './ConfirmDialog';

/**
 * Asks before it runs `onConfirm`, and reports that promise's outcome in a
 * toast. `renderTrigger({onPress, isPending})` returns the control that asks.
 */
const ConfirmedAction = ({
  renderTrigger,
  onConfirm,
  successMessage,
  getSuccessMessage = () => successMessage,
  ...dialogProps
}) => {
  const showToast = useToast();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const {isPending, handlePress} = useAsyncPress(async () => {
    try {
      showToast(getSuccessMessage(await onConfirm()));
    } catch (error) {
      showToast(getErrorMessage(error), {tone: 'danger'});
    }
  });

  return (
    <>
      {renderTrigger({onPress: () => setIsDialogVisible(true), isPending})}
      <ConfirmDialog
        {...dialogProps}
        isVisible={isDialogVisible}
        onConfirm={handlePress}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
};

export default ConfirmedAction;
