import Screen from '../../../components/Screen';
import QueryFallback from '../../../components/states/QueryFallback';
import Skeleton from '../../../components/states/Skeleton';
import {useSubmissionForReview} from '../../../hooks/useAdminSubmissions';
import {hasDisplayableData} from '../../../utils/queries';
import SubmissionReview from './SubmissionReview';

const SubmissionReviewScreen = ({route}) => {
  const {submissionId, queueFilter} = route.params;
  const query = useSubmissionForReview(submissionId);

  if (!hasDisplayableData(query)) {
    return (
      <Screen title="Submission" isScrollable>
        <QueryFallback
          query={query}
          subject="submission"
          skeleton={<Skeleton />}
        />
      </Screen>
    );
  }
  return (
    <SubmissionReview
      key={submissionId}
      query={query}
      queueFilter={queueFilter}
    />
  );
};

export default SubmissionReviewScreen;
