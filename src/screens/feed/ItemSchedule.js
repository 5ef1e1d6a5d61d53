import ListRow from '../../components/lists/ListRow';
import ListSection from '../../components/lists/ListSection';
import {useCommunityDate} from '../../hooks/useCommunityDate';
import {formatWeekdayDate} from '../../utils/dates';
import {
  formatEventTimes,
  formatJobClosing,
  isJobClosed,
  isPastEvent,
} from './itemLabels';

/** An event's time and location, or a job's closing date. */
const ItemSchedule = ({item}) => {
  const {eventStart, eventLocation, jobClosesAt} = item;
  const today = useCommunityDate();
  const isClosed = isJobClosed(jobClosesAt, today);
  const isPast = isPastEvent(item, today);
  const eventTone = isPast ? 'neutral' : 'purple';

  return (
    <ListSection>
      {Boolean(eventStart) && (
        <ListRow
          icon="calendar-clock"
          tone={eventTone}
          title={formatWeekdayDate(eventStart)}
          subtitle={isPast ? 'This event is over' : formatEventTimes(item)}
        />
      )}
      {Boolean(eventLocation) && (
        <ListRow icon="map-marker" tone={eventTone} title={eventLocation} />
      )}
      {Boolean(jobClosesAt) && (
        <ListRow
          icon="briefcase-clock"
          tone={isClosed ? 'neutral' : 'success'}
          title={formatJobClosing(jobClosesAt, today, formatWeekdayDate)}
          subtitle={
            isClosed
              ? 'No longer taking applications'
              : 'Apply on or before this date'
          }
        />
      )}
    </ListSection>
  );
};

export default ItemSchedule;
