import Button from '../../../components/Button';
import ListRow from '../../../components/lists/ListRow';
import ListSection from '../../../components/lists/ListSection';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import QueryView from '../../../components/states/QueryView';
import Skeleton from '../../../components/states/Skeleton';
import {useEmergency} from '../../../hooks/useEmergencies';
import {hasDisplayableData} from '../../../utils/queries';
import CheckInCounts from '../CheckInCounts';
import {UPDATE_KINDS} from '../updateKinds';
import UpdateList from '../UpdateList';
import EmergencyOverview from './EmergencyOverview';

const EmergencyScreen = ({navigation, route}) => {
  const {itemId} = route.params;
  const query = useEmergency(itemId);
  const canPostUpdate = hasDisplayableData(query) && !query.data.endedAt;

  const openUpdateForm = kind =>
    navigation.navigate('EmergencyUpdate', {emergency: query.data, kind});

  const renderAction = kind => {
    const {icon, tone, actionLabel, description} = UPDATE_KINDS[kind];
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={actionLabel}
        subtitle={description}
        onPress={() => openUpdateForm(kind)}
      />
    );
  };

  const renderEmergency = emergency => (
    <ScreenScrollView onRefresh={query.refetch}>
      <EmergencyOverview emergency={emergency} />
      {(emergency.checkInRequested || emergency.needHelpCount > 0) && (
        <CheckInCounts emergency={emergency}>
          <Button
            variant="secondary"
            label="Open check-in"
            onPress={() => navigation.navigate('CheckIn', {itemId})}
          />
        </CheckInCounts>
      )}
      <ListSection>
        {canPostUpdate && renderAction('extension')}
        {canPostUpdate && renderAction('all_clear')}
        <ListRow
          icon="pencil"
          title="Edit the post"
          subtitle="Change its words, audience or check-in"
          onPress={() => navigation.navigate('Compose', {itemId})}
        />
      </ListSection>
      <UpdateList updates={emergency.updates} />
    </ScreenScrollView>
  );

  return (
    <Screen
      title="Manage alert"
      query={query}
      footer={
        canPostUpdate && (
          <Button
            icon={UPDATE_KINDS.update.icon}
            label={UPDATE_KINDS.update.actionLabel}
            onPress={() => openUpdateForm('update')}
          />
        )
      }>
      <QueryView
        query={query}
        subject="alert"
        skeleton={<Skeleton variant="cards" />}>
        {renderEmergency}
      </QueryView>
    </Screen>
  );
};

export default EmergencyScreen;
