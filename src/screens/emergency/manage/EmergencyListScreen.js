import PagedList from '../../../components/lists/PagedList';
import Screen from '../../../components/Screen';
import EmptyState from '../../../components/states/EmptyState';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useEmergencies} from '../../../hooks/useEmergencies';
import EmergencyRow from '../EmergencyRow';
import {getEmergencyState} from '../emergencyState';
import SendAlertButton from '../SendAlertButton';

const EmergencyListScreen = ({navigation}) => {
  const query = useEmergencies();
  const now = useCurrentTime(query.items.map(({expiresAt}) => expiresAt));

  const getSectionTitle = emergency =>
    getEmergencyState(emergency, now).isActive ? 'Active' : 'Past';

  const renderEmergency = ({item}) => (
    <EmergencyRow
      emergency={item}
      onPress={() => navigation.navigate('Emergency', {itemId: item.id})}
    />
  );

  return (
    <Screen title="Emergencies" query={query} footer={<SendAlertButton />}>
      <PagedList
        isGrouped
        query={query}
        getSectionTitle={getSectionTitle}
        renderItem={renderEmergency}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            tone="success"
            title="No emergency alerts"
            message="After you send an alert, come here to update it, end it and see who is safe."
          />
        }
      />
    </Screen>
  );
};

export default EmergencyListScreen;
