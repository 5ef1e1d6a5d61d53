import {isToday} from 'date-fns/isToday';
import {useState} from 'react';
import ListSection from '../../../components/lists/ListSection';
import PagedList from '../../../components/lists/PagedList';
import Screen from '../../../components/Screen';
import EmptyState from '../../../components/states/EmptyState';
import {useAuditEvents} from '../../../hooks/useAuditEvents';
import {formatWeekdayDate, parseDate} from '../../../utils/dates';
import ActionFilter from './ActionFilter';
import ActivityRow from './ActivityRow';
import PersonFilter from './PersonFilter';

const getDayTitle = ({createdAt}) =>
  isToday(parseDate(createdAt)) ? 'Today' : formatWeekdayDate(createdAt);

const renderEvent = ({item}) => <ActivityRow event={item} />;

const ActivityLogScreen = ({route}) => {
  const [userId, setUserId] = useState(route.params?.userId);
  const [actionSelection, setActionSelection] = useState();
  const eventsQuery = useAuditEvents({
    userId,
    actions: actionSelection?.actions ?? [],
  });

  const handleClearFilters = () => {
    setUserId(undefined);
    setActionSelection(undefined);
  };

  const emptyState =
    userId || actionSelection ? (
      <EmptyState
        icon="filter-variant-remove"
        title="No activity found"
        message="Try another person or action."
        actionLabel="Clear filters"
        onAction={handleClearFilters}
      />
    ) : (
      <EmptyState
        icon="history"
        title="No activity yet"
        message="What admins publish, change, view and export is listed here."
      />
    );

  return (
    <Screen
      title="Activity log"
      subtitle="Entries can’t be changed"
      query={eventsQuery}>
      <PagedList
        isGrouped
        query={eventsQuery}
        getSectionTitle={getDayTitle}
        renderItem={renderEvent}
        header={
          <ListSection>
            <PersonFilter userId={userId} onChange={setUserId} />
            <ActionFilter
              selection={actionSelection}
              onChange={setActionSelection}
            />
          </ListSection>
        }
        emptyState={emptyState}
      />
    </Screen>
  );
};

export default ActivityLogScreen;
