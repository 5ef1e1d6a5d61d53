import {useState} from 'react';
import {getErrorMessage} from '../../../api/errorMessages';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Notice from '../../../components/Notice';
import {useToast} from '../../../context/ToastContext';
import {useSendCheckInReminder} from '../../../hooks/useEmergencies';
import {formatDayAndTime} from '../../../utils/dates';
import {formatRecipientCount} from '../../posts/postText';

const RemindButton = ({emergency}) => {
  const showToast = useToast();
  const sendReminder = useSendCheckInReminder();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = `Remind ${formatRecipientCount(emergency.noAnswerCount)}`;

  const handleConfirm = () =>
    sendReminder.mutateAsync(emergency.id).then(
      count => showToast(`Reminder sent to ${formatRecipientCount(count)}`),
      error => showToast(getErrorMessage(error), {tone: 'danger'}),
    );

  return (
    <>
      <Button
        icon="bell-ring"
        label={label}
        isLoading={sendReminder.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`${label}?`}
        message="Everyone who hasn’t answered gets a notification and an email asking if they are safe."
        confirmLabel="Send reminder"
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}>
        {emergency.remindedAt && (
          <Notice
            message={`The last reminder went out ${formatDayAndTime(emergency.remindedAt)}`}
          />
        )}
      </ConfirmDialog>
    </>
  );
};

export default RemindButton;
