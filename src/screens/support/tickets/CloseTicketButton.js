import {useState} from 'react';
import {getErrorMessage} from '../../../api/errorMessages';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import {useToast} from '../../../context/ToastContext';
import {useCloseTicket} from '../../../hooks/useTickets';

const CloseTicketButton = ({ticketId}) => {
  const showToast = useToast();
  const closeTicket = useCloseTicket();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () =>
    closeTicket.mutateAsync(ticketId).then(
      () => showToast('Ticket closed'),
      error => showToast(getErrorMessage(error), {tone: 'danger'}),
    );

  return (
    <>
      <Button
        variant="text"
        label="Close this ticket"
        isLoading={closeTicket.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Close this ticket?"
        message="You can still read it, but nobody can reply or open it again."
        confirmLabel="Close ticket"
        cancelLabel="Keep open"
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default CloseTicketButton;
