import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import PagedList from '../../../components/lists/PagedList';
import UnsentRecordCard from '../../../components/offline/UnsentRecordCard';
import EmptyState from '../../../components/states/EmptyState';
import {useQueueEntries} from '../../../hooks/useOfflineQueue';
import {SUBMIT_FORM_OPERATION} from '../../../queue/operations/formsOperations';
import SubmissionCard from './SubmissionCard';

// A queued resubmission takes the row of the returned submission.
const listRows = (entries, submissions) => [
  ...entries.map(entry => ({id: entry.id, entry})).reverse(),
  ...submissions
    .filter(({id}) => entries.every(({recordId}) => recordId !== id))
    .map(submission => ({id: submission.id, submission})),
];

const SubmissionList = ({query, onBrowse}) => {
  const navigation = useNavigation();
  const entries = useQueueEntries(SUBMIT_FORM_OPERATION);
  const rows = useMemo(
    () => listRows(entries, query.items),
    [entries, query.items],
  );

  const renderRow = ({item: {entry, submission}}) =>
    entry ? (
      <UnsentRecordCard
        entry={entry}
        onPress={() =>
          navigation.navigate('SubmissionDetail', {
            submissionId: entry.recordId,
          })
        }
      />
    ) : (
      <SubmissionCard submission={submission} />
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
