import {useSelector} from 'react-redux';
import AnswerList from '../../../components/forms/AnswerList';
import QueueEntryStatus from '../../../components/offline/QueueEntryStatus';
import Screen from '../../../components/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryFallback from '../../../components/states/QueryFallback';
import Skeleton from '../../../components/states/Skeleton';
import {useQueueEntry} from '../../../hooks/useOfflineQueue';
import {useSubmission} from '../../../hooks/useSubmissions';
import {SUBMIT_FORM_OPERATION} from '../../../queue/operations/formsOperations';
import {selectSubmissionDraft} from '../../../store/draftsSlice';
import {hasDisplayableData} from '../../../utils/queries';
import {openFormsTab} from '../formsTab';
import SentSubmission from './SentSubmission';

const SubmissionDetailScreen = ({navigation, route}) => {
  const {submissionId} = route.params;
  const entry = useQueueEntry(SUBMIT_FORM_OPERATION, submissionId);
  const draft = useSelector(state =>
    selectSubmissionDraft(state, submissionId),
  );
  const query = useSubmission(entry ? undefined : submissionId);
  const submission = hasDisplayableData(query) ? query.data : undefined;

  if (entry) {
    const {form, answers, signature} = entry.payload.draft;
    return (
      <Screen isScrollable title={entry.title} subtitle="Saved on this phone">
        <QueueEntryStatus entry={entry} />
        <AnswerList form={form} answers={answers} signature={signature} />
      </Screen>
    );
  }
  if (submission && submission.status !== 'draft') {
    return <SentSubmission query={query} />;
  }
  return (
    <Screen isScrollable title="Your form">
      {draft || submission ? (
        <EmptyState
          icon="clipboard-edit-outline"
          title="This form hasn’t been sent"
          message="Forms that you’re still working on are under Drafts."
          actionLabel="Go to Drafts"
          onAction={() => openFormsTab(navigation, 'drafts')}
        />
      ) : (
        <QueryFallback query={query} subject="form" skeleton={<Skeleton />} />
      )}
    </Screen>
  );
};

export default SubmissionDetailScreen;
