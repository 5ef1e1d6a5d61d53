import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import {useStyles} from '../../../context/ThemeContext';
import {useAdminThread} from '../../../hooks/useAdminThreads';
import {useRecordEntries} from '../../../hooks/useOfflineQueue';
import {ADMIN_MESSAGE_OPERATION} from '../../../queue/operations/supportOperations';
import MessageBubble from '../thread/MessageBubble';
import MessageList from '../thread/MessageList';
import AdminComposer from './AdminComposer';
import ApprovalCard from './ApprovalCard';
import DecisionSheet from './DecisionSheet';
import {
  describeMembers,
  describeReaders,
  describeWaitingApprovals,
} from './threadLabels';

const isApprovalRequest = ({approval = 'none'}) => approval !== 'none';

const AdminThreadScreen = ({route}) => {
  const {threadId} = route.params;
  const styles = useStyles(createStyles);
  const threadQuery = useAdminThread(threadId);
  const entries = useRecordEntries(ADMIN_MESSAGE_OPERATION, threadId);
  // The request outlives its sheet, which keeps the note if it is opened again.
  const [sheetProps, setSheetProps] = useState(null);
  const {thread, items: messages} = threadQuery;
  const waitingRequest = thread?.oldestWaitingApproval;

  const openSheet = (request, approval) => {
    Keyboard.dismiss();
    setSheetProps({request, approval, isVisible: true});
  };

  const renderMessage = message =>
    isApprovalRequest(message) ? (
      <ApprovalCard
        request={message}
        onDecide={approval => openSheet(message, approval)}
      />
    ) : (
      <MessageBubble message={message} />
    );

  return (
    <Screen
      title={thread?.subject ?? 'Admin messages'}
      subtitle={thread && describeMembers(thread)}
      query={threadQuery}
      footer={thread && <AdminComposer thread={thread} />}>
      {waitingRequest && waitingRequest.id !== messages[0].id && (
        <Button
          variant="secondary"
          icon="check-decagram-outline"
          label={describeWaitingApprovals(thread)}
          onPress={() => openSheet(waitingRequest)}
          style={styles.waitingBar}
        />
      )}
      <MessageList
        query={threadQuery}
        entries={entries}
        subject="conversation"
        defaultAuthorName="A former admin"
        renderMessage={renderMessage}
        header={
          thread && (
            <AppText variant="caption" align="center" style={styles.header}>
              {describeReaders(thread)}
            </AppText>
          )
        }
      />
      {sheetProps && (
        <DecisionSheet
          key={sheetProps.request.id}
          {...sheetProps}
          onClose={() => setSheetProps({...sheetProps, isVisible: false})}
        />
      )}
    </Screen>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    waitingBar: {borderRadius: 0},
    header: {paddingTop: theme.spacing.md},
  });

export default AdminThreadScreen;
