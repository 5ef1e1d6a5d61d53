import {useNavigation} from '@react-navigation/native';
import Badge from '../../../components/Badge';
import UnsentRecordCard from '../../../components/offline/UnsentRecordCard';
import RecordCard from '../../../components/RecordCard';
import {useQueueEntry} from '../../../hooks/useOfflineQueue';
import {DOCUMENT_RESPONSE_OPERATION} from '../../../queue/operations/documentsOperations';
import {joinDetails} from '../../../utils/text';
import {
  formatResponseDate,
  formatSentDates,
  getRequestBadge,
} from '../requestStatus';

const formatDetails = (request, today) =>
  request.respondedAt
    ? formatResponseDate(request)
    : joinDetails(
        request.isCorrectedVersion && 'Corrected version',
        formatSentDates(request, today),
      );

const RequestCard = ({request, today}) => {
  const navigation = useNavigation();
  const entry = useQueueEntry(DOCUMENT_RESPONSE_OPERATION, request.id);

  const handlePress = () =>
    navigation.navigate('DocumentRequest', {requestId: request.id});

  return entry ? (
    <UnsentRecordCard entry={entry} onPress={handlePress} />
  ) : (
    <RecordCard
      title={request.title}
      details={formatDetails(request, today)}
      badge={<Badge {...getRequestBadge(request, today)} />}
      onPress={handlePress}
    />
  );
};

export default RequestCard;
