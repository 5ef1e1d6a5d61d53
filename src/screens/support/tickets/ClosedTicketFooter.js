import {useNavigation} from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import {formatDayAndTime} from '../../../utils/dates';
import {useUnsentContent} from './useUnsentContent';

const ClosedTicketFooter = ({ticket, isOwner}) => {
  const navigation = useNavigation();
  const hasUnsentReply = Boolean(useUnsentContent(ticket.id).content);

  const handleNewTicket = () =>
    navigation.navigate(
      'NewTicket',
      hasUnsentReply ? {sourceId: ticket.id, subject: ticket.subject} : {},
    );

  return (
    <>
      <AppText variant="secondary" align="center">
        This ticket was closed {formatDayAndTime(ticket.updatedAt)}
      </AppText>
      {isOwner && (
        <Button
          variant="secondary"
          label={
            hasUnsentReply
              ? 'Send my reply as a new ticket'
              : 'Start a new ticket'
          }
          onPress={handleNewTicket}
        />
      )}
    </>
  );
};

export default ClosedTicketFooter;
