import PagedList from '../../components/lists/PagedList';
import PersonRow from '../../components/people/PersonRow';
import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';
import {useDeletionRequests} from '../../hooks/usePrivacy';
import {formatLongDate} from '../../utils/dates';

const DeletionRequestListScreen = ({navigation}) => {
  const requestsQuery = useDeletionRequests();

  const renderItem = ({item}) => (
    <PersonRow
      person={item}
      subtitle={`Asked on ${formatLongDate(item.deletionRequestedAt)}`}
      onPress={() => navigation.navigate('DeleteAccount', {userId: item.id})}
    />
  );

  return (
    <Screen
      title="Deletion requests"
      subtitle="Oldest first"
      query={requestsQuery}>
      <PagedList
        isGrouped
        query={requestsQuery}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            tone="success"
            title="No deletion requests"
            message="When someone asks for their data to be deleted, they appear here."
          />
        }
      />
    </Screen>
  );
};

export default DeletionRequestListScreen;
