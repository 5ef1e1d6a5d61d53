import Badge from '../Badge';
import RecordCard from '../RecordCard';
import QueueEntryStatus from './QueueEntryStatus';

const UPLOAD_BADGE = {icon: 'cloud-upload-outline', tone: 'teal'};

const SUMMARIES_BY_STATUS = {
  queued: {
    details: 'Will send when online',
    badge: {...UPLOAD_BADGE, label: 'Waiting'},
  },
  sending: {
    details: 'On its way to the band office',
    badge: {...UPLOAD_BADGE, label: 'Sending'},
  },
  failed: {
    details: 'Saved on this phone',
    badge: {label: 'Failed', icon: 'alert-circle-outline', tone: 'danger'},
  },
};

/** The RecordCard of a record whose write is in the offline queue. */
const UnsentRecordCard = ({entry, onPress}) => {
  const {details, badge} = SUMMARIES_BY_STATUS[entry.status];

  return (
    <RecordCard
      title={entry.title}
      details={details}
      badge={<Badge {...badge} />}
      onPress={onPress}>
      {entry.status === 'failed' && <QueueEntryStatus entry={entry} />}
    </RecordCard>
  );
};

export default UnsentRecordCard;
