import Button from '../../../components/Button';
import ListRow from '../../../components/lists/ListRow';
import ListSection from '../../../components/lists/ListSection';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import QueryView from '../../../components/states/QueryView';
import {useUser} from '../../../hooks/useAdminUsers';
import {formatLongDate} from '../../../utils/dates';
import {hasDisplayableData} from '../../../utils/queries';
import ApprovalAction from './ApprovalAction';
import UserAccessSection from './UserAccessSection';
import UserCard from './UserCard';
import UserProfileSection from './UserProfileSection';
import {isAwaitingApproval} from './userStatus';

const renderApproveButton = ({onPress, isPending}) => (
  <Button
    icon="check"
    label="Approve account"
    isLoading={isPending}
    onPress={onPress}
  />
);

const UserDetailScreen = ({navigation, route}) => {
  const {userId} = route.params;
  const userQuery = useUser(userId);
  const canApprove =
    hasDisplayableData(userQuery) && isAwaitingApproval(userQuery.data);

  const renderUser = user => (
    <ScreenScrollView key={user.id} onRefresh={userQuery.refetch}>
      <UserCard user={user} />
      {canApprove && (
        <Notice
          tone="warning"
          icon="account-clock-outline"
          message="They see only public posts until you approve them."
        />
      )}
      {user.suspendedAt && (
        <Notice
          tone="warning"
          icon="cancel"
          message={`Suspended on ${formatLongDate(user.suspendedAt)}. They can’t sign in.`}
        />
      )}
      <UserProfileSection user={user} />
      <UserAccessSection user={user} />
      <ListSection title="Records">
        <ListRow
          icon="history"
          tone="purple"
          title="Activity"
          subtitle="Admin actions by or about them"
          onPress={() => navigation.push('ActivityLog', {userId})}
        />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title="Delete account"
          subtitle={
            user.deletionRequestedAt
              ? `They asked for this on ${formatLongDate(user.deletionRequestedAt)}`
              : 'Removes their records and files'
          }
          onPress={() => navigation.navigate('DeleteAccount', {userId})}
        />
      </ListSection>
    </ScreenScrollView>
  );

  return (
    <Screen
      title="Account"
      query={userQuery}
      footer={
        canApprove && (
          <ApprovalAction
            user={userQuery.data}
            renderTrigger={renderApproveButton}
          />
        )
      }>
      <QueryView query={userQuery} subject="account">
        {renderUser}
      </QueryView>
    </Screen>
  );
};

export default UserDetailScreen;
