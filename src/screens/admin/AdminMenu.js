import {useNavigation} from '@react-navigation/native';
import CountBadge from '../../components/CountBadge';
import FloatingButton from '../../components/FloatingButton';
import ListRow from '../../components/lists/ListRow';
import ListSection from '../../components/lists/ListSection';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import {useAdminSummary} from '../../hooks/useAdminSummary';
import EmergencyRow from '../emergency/EmergencyRow';
import SendAlertButton from '../emergency/SendAlertButton';
import {
  listManageEntries,
  listSetupEntries,
  listWaitingEntries,
} from './menuEntries';

/** The menu works without its counts, so that they never delay an alert. */
const AdminMenu = ({communityName}) => {
  const navigation = useNavigation();
  const summaryQuery = useAdminSummary();
  const summary = summaryQuery.data ?? {};

  const renderEntry = ({routeName, params, count, ...rowProps}) => (
    <ListRow
      key={rowProps.title}
      trailing={<CountBadge count={count} />}
      onPress={() => navigation.navigate(routeName, params)}
      {...rowProps}
    />
  );

  const renderEmergency = emergency => (
    <EmergencyRow
      key={emergency.id}
      emergency={emergency}
      onPress={() => navigation.navigate('Emergency', {itemId: emergency.id})}
    />
  );

  return (
    <Screen
      title="Admin"
      subtitle={communityName}
      query={summaryQuery}
      floatingButton={
        <FloatingButton
          label="New post"
          onPress={() => navigation.navigate('Compose')}
        />
      }>
      <ScreenScrollView onRefresh={summaryQuery.refetch}>
        <SendAlertButton />
        {summaryQuery.isLoadingError && (
          <Notice
            tone="warning"
            message="We couldn’t load what is waiting for you."
            actionLabel="Retry"
            onAction={() => summaryQuery.refetch()}
          />
        )}
        <ListSection title="Active alerts">
          {summary.activeEmergencies?.map(renderEmergency)}
        </ListSection>
        <ListSection title="Get started">
          {listSetupEntries(summary).map(renderEntry)}
        </ListSection>
        <ListSection title="Waiting for you">
          {listWaitingEntries(summary).map(renderEntry)}
        </ListSection>
        <ListSection title="Manage">
          {listManageEntries(summary).map(renderEntry)}
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
};

export default AdminMenu;
