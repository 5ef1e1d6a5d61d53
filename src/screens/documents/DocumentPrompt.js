import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import ListRow from '../../components/lists/ListRow';
import ListSection from '../../components/lists/ListSection';
import {usePrefetchFiles} from '../../hooks/useCachedFile';
import {useCommunityDate} from '../../hooks/useCommunityDate';
import {useOpenRequests} from '../../hooks/useDocumentRequests';
import {useQueueEntries} from '../../hooks/useOfflineQueue';
import {DOCUMENT_RESPONSE_OPERATION} from '../../queue/operations/documentsOperations';
import {formatCount, joinDetails} from '../../utils/text';
import {formatDueDate, hasQueuedResponse, isPastDue} from './requestStatus';

const LATEST_DATE = '9999-12-31';

const compareDueDates = (first, second) =>
  (first.dueAt ?? LATEST_DATE).localeCompare(second.dueAt ?? LATEST_DATE);

/**
 * The feed's link to the requests that await a response. It also stores their
 * files on the phone, so that they open offline.
 */
const DocumentPrompt = ({isFeedLoading}) => {
  const navigation = useNavigation();
  const today = useCommunityDate();
  const entries = useQueueEntries(DOCUMENT_RESPONSE_OPERATION);

  // Only the first load is awaited, because a later one would abort the downloads.
  const [hasFeedLoaded, setHasFeedLoaded] = useState(false);
  if (!hasFeedLoaded && !isFeedLoading) {
    setHasFeedLoaded(true);
  }
  const openRequests = useOpenRequests({enabled: hasFeedLoaded}).data ?? [];
  usePrefetchFiles(
    hasFeedLoaded ? openRequests.map(({attachment}) => attachment.path) : [],
  );

  const requests = openRequests
    .filter(request => !hasQueuedResponse(request, entries))
    .sort(compareDueDates);

  if (requests.length === 0) {
    return null;
  }

  const [{id, title, dueAt}] = requests;
  const handlePress = () =>
    requests.length === 1
      ? navigation.navigate('DocumentRequest', {requestId: id})
      : navigation.navigate('Documents');

  return (
    <ListSection>
      <ListRow
        icon="draw"
        tone={isPastDue(dueAt, today) ? 'danger' : 'warning'}
        title={`${formatCount(requests.length, 'document')} to sign`}
        subtitle={joinDetails(title, formatDueDate(dueAt, today))}
        onPress={handlePress}
      />
    </ListSection>
  );
};

export default DocumentPrompt;
