import {useMemo} from 'react';
import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import {useQueueEntries} from '../../../hooks/useOfflineQueue';
import {SUBMIT_FORM_OPERATION} from '../../../queue/operations/formsOperations';
import SubmissionCard from './SubmissionCard';
import UnsentSubmissionCard from './UnsentSubmissionCard';

// A queued resubmission takes the row of the returned submission.
const listRows = (entries, submissions) => [
  ...entries.map(entry => ({id: entry.id, entry})).reverse(),
  ...submissions
    .filter(({id}) => entries.every(({recordId}) => recordId !== id))
    .map(submission => ({id: submission.id, submission})),
];

const renderRow = ({item: {entry, submission}}) =>
  entry ? (
    <UnsentSubmissionCard entry={entry} />
  ) : (
    <SubmissionCard submission={submission} />
  );

const SubmissionList = ({query, onBrowse}) => {
  const entries = useQueueEntries(SUBMIT_FORM_OPERATION);
  const rows = useMemo(
    () => listRows(entries, query.items),
    [entries, query.items],
  );

  return (
    <PagedList
      query={query}
      items={rows}
      renderItem={renderRow}
      emptyState={
        <EmptyState
          icon="clipboard-check-outline"
          title="Nothing sent yet"
          message="After you submit a form, you can follow its progress here."
          actionLabel="See available forms"
          onAction={onBrowse}
        />
      }
    />
  );
};

export default SubmissionList;
