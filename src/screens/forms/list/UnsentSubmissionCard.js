import {useNavigation} from '@react-navigation/native';
import Badge from '../../../components/Badge';
import QueueEntryStatus from '../../../components/QueueEntryStatus';
import RecordCard from './RecordCard';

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
    details: 'Tap to see your answers',
    badge: {label: 'Failed', icon: 'alert-circle-outline', tone: 'danger'},
  },
};

const UnsentSubmissionCard = ({entry}) => {
  const navigation = useNavigation();
  const {details, badge} = SUMMARIES_BY_STATUS[entry.status];

  return (
    <RecordCard
      title={entry.title}
      details={details}
      badge={<Badge {...badge} />}
      onPress={() =>
        navigation.navigate('SubmissionDetail', {submissionId: entry.recordId})
      }>
      {entry.status === 'failed' && <QueueEntryStatus entry={entry} />}
    </RecordCard>
  );
};

export default UnsentSubmissionCard;
