import {useIsOnline} from '../../hooks/useIsOnline';
import {isAccessError} from '../../utils/queries';
import AccessErrorState from './AccessErrorState';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';

/** Shows why query has no data to display: denied, offline, failed or loading. */
const QueryFallback = ({query, subject, skeleton}) => {
  const isOnline = useIsOnline();

  if (isAccessError(query.error)) {
    return <AccessErrorState status={query.error.status} subject={subject} />;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="You’re offline"
        message={`This ${subject} will load when you’re back online.`}
      />
    );
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
};

export default QueryFallback;
