import PagedList from '../../../components/lists/PagedList';
import ScreenScrollView from '../../../components/ScreenScrollView';
import EmptyState from '../../../components/states/EmptyState';
import {useCommunityDate} from '../../../hooks/useCommunityDate';
import {useQueueEntries} from '../../../hooks/useOfflineQueue';
import {useRequireSignIn} from '../../../hooks/useRequireSignIn';
import {useSession} from '../../../hooks/useSession';
import {DOCUMENT_RESPONSE_OPERATION} from '../../../queue/operations/documentsOperations';
import {hasQueuedResponse} from '../requestStatus';
import RequestCard from './RequestCard';

const SECTION_TITLES = ['To answer', 'Waiting to send', 'Earlier'];

const getSectionTitle = (request, entries) => {
  if (!request.isOpen) {
    return 'Earlier';
  }
  return hasQueuedResponse(request, entries) ? 'Waiting to send' : 'To answer';
};

const sortBySection = (requests, entries) =>
  SECTION_TITLES.flatMap(title =>
    requests.filter(request => getSectionTitle(request, entries) === title),
  );

const RequestList = ({query}) => {
  const {isSignedIn} = useSession();
  const requireSignIn = useRequireSignIn();
  const today = useCommunityDate();
  const entries = useQueueEntries(DOCUMENT_RESPONSE_OPERATION);

  if (!isSignedIn) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="file-account-outline"
          title="Sign in to see your documents"
          message="Members can read and sign what the band office sends them."
          actionLabel="Sign in"
          onAction={() => requireSignIn()}
        />
      </ScreenScrollView>
    );
  }
  return (
    <PagedList
      query={query}
      items={sortBySection(query.items, entries)}
      getSectionTitle={request => getSectionTitle(request, entries)}
      renderItem={({item}) => <RequestCard request={item} today={today} />}
      emptyState={
        <EmptyState
          icon="file-sign"
          title="Nothing to sign"
          message="When the band office sends you a document, it will appear here and on your feed."
        />
      }
    />
  );
};

export default RequestList;
