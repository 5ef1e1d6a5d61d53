import {StyleSheet, View} from 'react-native';
import Badge from '../../../components/Badge';
import Screen from '../../../components/Screen';
import {useStyles, useTheme} from '../../../context/ThemeContext';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useRecordEntries} from '../../../hooks/useOfflineQueue';
import {useSession} from '../../../hooks/useSession';
import {useTicket} from '../../../hooks/useTickets';
import {TICKET_REPLY_OPERATION} from '../../../queue/operations/supportOperations';
import MessageBubble from '../thread/MessageBubble';
import MessageList from '../thread/MessageList';
import ClosedTicketFooter from './ClosedTicketFooter';
import CloseTicketButton from './CloseTicketButton';
import TicketComposer from './TicketComposer';
import {describeTicket, TICKET_STATES} from './ticketLabels';
import UnsentDraftNotice from './UnsentDraftNotice';

const TicketThreadScreen = ({route}) => {
  const {ticketId} = route.params;
  const {isLargeText} = useTheme();
  const styles = useStyles(createStyles);
  const {user} = useSession();
  const isOnline = useIsOnline();
  const ticketQuery = useTicket(ticketId);
  const entries = useRecordEntries(TICKET_REPLY_OPERATION, ticketId);
  const ticket = ticketQuery.thread;
  const isOwner = ticket?.userId === user.id;
  const isClosed = ticket?.state === 'closed';
  // Closing would make the server refuse the replies that are still queued.
  const canClose = !isClosed && entries.length === 0;
  // With large text or the Offline badge, it would add a line to the header.
  const hasHeaderBadge = isOnline && !isLargeText;
  const stateBadge = ticket && <Badge {...TICKET_STATES[ticket.state]} />;

  const ticketProps = ticket && {
    title: ticket.subject,
    subtitle: describeTicket(ticket, {hasOwnerName: !isOwner}),
    actions: hasHeaderBadge && (
      <View style={styles.headerBadge}>{stateBadge}</View>
    ),
    footer: isClosed ? (
      <ClosedTicketFooter ticket={ticket} isOwner={isOwner} />
    ) : (
      <TicketComposer ticket={ticket} />
    ),
  };

  return (
    <Screen title="Support ticket" query={ticketQuery} {...ticketProps}>
      <MessageList
        query={ticketQuery}
        entries={entries}
        subject="ticket"
        defaultAuthorName="Band office"
        renderMessage={message => <MessageBubble message={message} />}
        footer={
          <>
            {isClosed && <UnsentDraftNotice ticketId={ticketId} />}
            {!hasHeaderBadge && (
              <View style={styles.listBadge}>{stateBadge}</View>
            )}
            {canClose && <CloseTicketButton ticketId={ticketId} />}
          </>
        }
      />
    </Screen>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    headerBadge: {paddingRight: theme.spacing.md},
    listBadge: {alignSelf: 'center', paddingTop: theme.spacing.sm},
  });

export default TicketThreadScreen;
