import Button from '../../../components/Button';
import ConfirmedAction from '../../../components/modals/ConfirmedAction';
import {useCloseTicket} from '../../../hooks/useTickets';

const renderButton = ({onPress, isPending}) => (
  <Button
    variant="text"
    label="Close this ticket"
    isLoading={isPending}
    onPress={onPress}
  />
);

const CloseTicketButton = ({ticketId}) => {
  const closeTicket = useCloseTicket();

  return (
    <ConfirmedAction
      title="Close this ticket?"
      message="You can still read it, but nobody can reply or open it again."
      confirmLabel="Close ticket"
      cancelLabel="Keep open"
      successMessage="Ticket closed"
      onConfirm={() => closeTicket.mutateAsync(ticketId)}
      renderTrigger={renderButton}
    />
  );
};

export default CloseTicketButton;
