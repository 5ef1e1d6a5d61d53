import {useState} from 'react';
import IconButton from '../../../components/IconButton';
import SearchField from '../../../components/inputs/SearchField';
import SegmentedControl from '../../../components/inputs/SegmentedControl';
import RemindButton from '../../../components/RemindButton';
import Screen from '../../../components/Screen';
import QueryView from '../../../components/states/QueryView';
import Skeleton from '../../../components/states/Skeleton';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {
  useEmergency,
  useSendCheckInReminder,
} from '../../../hooks/useEmergencies';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {hasDisplayableData} from '../../../utils/queries';
import {joinDetails} from '../../../utils/text';
import CheckInCounts from '../CheckInCounts';
import {CHECK_IN_STATUSES} from '../checkInStatuses';
import {getEmergencyState} from '../emergencyState';
import ExportButton from './ExportButton';
import RespondentList from './RespondentList';

const STATUS_OPTIONS = Object.entries(CHECK_IN_STATUSES).map(
  ([value, {pluralLabel}]) => ({value, label: pluralLabel}),
);

const canSendReminder = (emergency, now) =>
  emergency?.noAnswerCount > 0 && getEmergencyState(emergency, now).isActive;

const CheckInScreen = ({route}) => {
  const {itemId} = route.params;
  const query = useEmergency(itemId);
  const sendReminder = useSendCheckInReminder();
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState('need_help');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  const isSearching = searchText !== null;
  const emergency = hasDisplayableData(query) ? query.data : undefined;

  const renderHeader = () =>
    isSearching ? (
      <SearchField autoFocus label="Search by name" onSearch={setSearchText} />
    ) : (
      <>
        <CheckInCounts emergency={emergency} />
        <SegmentedControl
          label="Answer"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      </>
    );

  return (
    <Screen
      title="Check-in"
      subtitle={
        emergency && joinDetails(emergency.title, isOnline && 'updated live')
      }
      query={query}
      actions={
        emergency && (
          <>
            <IconButton
              icon={isSearching ? 'close' : 'magnify'}
              label={isSearching ? 'Close search' : 'Find a person'}
              onPress={() => setSearchText(isSearching ? null : '')}
            />
            <ExportButton emergency={emergency} />
          </>
        )
      }
      footer={
        !isSearching &&
        canSendReminder(emergency, now) && (
          <RemindButton
            recipientCount={emergency.noAnswerCount}
            remindedAt={emergency.remindedAt}
            message="Everyone who hasn’t answered gets a notification and an email asking if they are safe."
            isLoading={sendReminder.isPending}
            onSend={() => sendReminder.mutateAsync(itemId)}
          />
        )
      }>
      <QueryView
        query={query}
        subject="alert"
        skeleton={<Skeleton variant="rows" />}>
        {() => (
          <RespondentList
            key={itemId}
            itemId={itemId}
            filter={isSearching ? {query: searchText} : {status}}
            header={renderHeader()}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default CheckInScreen;
