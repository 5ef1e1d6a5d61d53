import {useState} from 'react';
import {getErrorMessage} from '../api/errorMessages';
import {useToast} from '../context/ToastContext';
import {formatDayAndTime} from '../utils/dates';
import {formatPeopleCount} from '../utils/people';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';
import Notice from './Notice';

/** After a confirmation it calls onSend, which resolves to the number of people reminded. */
const RemindButton = ({
  recipientCount,
  remindedAt,
  message,
  isLoading,
  onSend,
}) => {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = `Remind ${formatPeopleCount(recipientCount)}`;

  const handleConfirm = () =>
    onSend().then(
      count => showToast(`Reminder sent to ${formatPeopleCount(count)}`),
      error => showToast(getErrorMessage(error), {tone: 'danger'}),
    );

  return (
    <>
      <Button
        icon="bell-ring"
        label={label}
        isLoading={isLoading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`${label}?`}
        message={message}
        confirmLabel="Send reminder"
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}>
        {remindedAt && (
          <Notice
            message={`The last reminder went out ${formatDayAndTime(remindedAt)}`}
          />
        )}
      </ConfirmDialog>
    </>
  );
};

export default RemindButton;
