import PagedList from '../../../components/lists/PagedList';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import AccessErrorState from '../../../components/states/AccessErrorState';
import EmptyState from '../../../components/states/EmptyState';
import QueryView from '../../../components/states/QueryView';
import Skeleton from '../../../components/states/Skeleton';
import {useUsers} from '../../../hooks/useAdminUsers';
import {useGroups} from '../../../hooks/useGroups';
import {formatPeopleCount} from '../../../utils/people';
import AddMembersButton from './AddMembersButton';
import GroupMemberRow from './GroupMemberRow';
import GroupSettings from './GroupSettings';

const getSectionTitle = () => 'People in this group';

const GroupDetailScreen = ({route}) => {
  const {groupId} = route.params;
  const groupsQuery = useGroups();
  const membersQuery = useUsers({groupId});
  const group = groupsQuery.data?.find(({id}) => id === groupId);

  const renderMembers = () => (
    <PagedList
      isGrouped
      query={membersQuery}
      header={<GroupSettings group={group} />}
      getSectionTitle={getSectionTitle}
      renderItem={({item}) => <GroupMemberRow group={group} user={item} />}
      emptyState={
        <EmptyState
          icon="account-multiple-plus-outline"
          title="Nobody in this group yet"
          message="Add people with the + button."
        />
      }
    />
  );

  const renderNotFound = () => (
    <ScreenScrollView>
      <AccessErrorState status={404} subject="group" />
    </ScreenScrollView>
  );

  return (
    <Screen
      title={group?.name ?? 'Group'}
      subtitle={group && formatPeopleCount(group.memberCount)}
      query={membersQuery}
      floatingButton={group && <AddMembersButton group={group} />}>
      <QueryView
        query={groupsQuery}
        subject="group"
        skeleton={<Skeleton variant="rows" />}>
        {group ? renderMembers : renderNotFound}
      </QueryView>
    </Screen>
  );
};

export default GroupDetailScreen;
