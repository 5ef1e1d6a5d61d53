import Badge from '../../../components/Badge';
import FloatingButton from '../../../components/FloatingButton';
import PagedList from '../../../components/lists/PagedList';
import Screen from '../../../components/Screen';
import EmptyState from '../../../components/states/EmptyState';
import {useAdminThreads} from '../../../hooks/useAdminThreads';
import ThreadCard from '../thread/ThreadCard';
import {
  APPROVAL_BADGES,
  describeMembers,
  describeWaitingApprovals,
} from './threadLabels';

const AdminThreadListScreen = ({navigation}) => {
  const threadsQuery = useAdminThreads();

  const handleNewThread = () => navigation.navigate('NewAdminThread');

  const renderItem = ({item}) => (
    <ThreadCard
      thread={item}
      badge={
        item.waitingApprovalCount > 0 && (
          <Badge
            {...APPROVAL_BADGES.requested}
            label={describeWaitingApprovals(item)}
          />
        )
      }
      detail={describeMembers(item)}
      onPress={() => navigation.navigate('AdminThread', {threadId: item.id})}
    />
  );

  return (
    <Screen
      title="Admin messages"
      subtitle="Conversations and approvals"
      query={threadsQuery}
      floatingButton={
        <FloatingButton label="New conversation" onPress={handleNewThread} />
      }>
      <PagedList
        query={threadsQuery}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="forum-outline"
            tone="purple"
            title="No conversations yet"
            message="Write to other admins in private, or ask them to approve something."
            actionLabel="Start a conversation"
            onAction={handleNewThread}
          />
        }
      />
    </Screen>
  );
};

export default AdminThreadListScreen;
