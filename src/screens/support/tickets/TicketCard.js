import {useNavigation} from '@react-navigation/native';
import Badge from '../../../components/Badge';
import ThreadCard from '../thread/ThreadCard';
import {describeTicket, TICKET_STATES} from './ticketLabels';

const TicketCard = ({ticket, hasOwnerName = false}) => {
  const navigation = useNavigation();

  return (
    <ThreadCard
      thread={ticket}
      badge={<Badge {...TICKET_STATES[ticket.state]} />}
      detail={describeTicket(ticket, {hasOwnerName})}
      onPress={() => navigation.navigate('TicketThread', {ticketId: ticket.id})}
    />
  );
};

export default TicketCard;
