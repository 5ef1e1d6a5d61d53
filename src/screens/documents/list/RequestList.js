import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import ScreenScrollView from '../../../components/ScreenScrollView';
import {useCommunityDate} from '../../../hooks/useCommunityDate';
import {useRequireSignIn} from '../../../hooks/useRequireSignIn';
import {useSession} from '../../../hooks/useSession';
import RequestCard from './RequestCard';

const getSectionTitle = ({isOpen}) => (isOpen ? 'To answer' : 'Earlier');

const RequestList = ({query}) => {
  const {isSignedIn} = useSession();
  const requireSignIn = useRequireSignIn();
  const today = useCommunityDate();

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
      items={query.items}
      getSectionTitle={getSectionTitle}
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
