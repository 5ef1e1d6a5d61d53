import {useNavigation} from '@react-navigation/native';
import ListRow from '../../../components/lists/ListRow';
import PagedList from '../../../components/lists/PagedList';
import StaleDataNotice from '../../../components/offline/StaleDataNotice';
import EmptyState from '../../../components/states/EmptyState';
import {useGroups} from '../../../hooks/useGroups';
import {formatPeopleCount} from '../../../utils/people';
import {joinDetails} from '../../../utils/text';

const GroupList = ({onCreateGroup}) => {
  const navigation = useNavigation();
  const groupsQuery = useGroups();

  const renderGroup = ({item}) => (
    <ListRow
      icon="account-group"
      tone="success"
      title={item.name}
      subtitle={joinDetails(
        formatPeopleCount(item.memberCount),
        item.description,
      )}
      onPress={() => navigation.push('GroupDetail', {groupId: item.id})}
    />
  );

  return (
    <>
      <StaleDataNotice query={groupsQuery} />
      <PagedList
        isGrouped
        query={groupsQuery}
        items={groupsQuery.data ?? []}
        renderItem={renderGroup}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title="No groups yet"
            message="With a group, like Elders or Staff, you can share posts and forms with only those people."
            actionLabel="Make your first group"
            onAction={onCreateGroup}
          />
        }
      />
    </>
  );
};

export default GroupList;
