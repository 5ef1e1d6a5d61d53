import {useState} from 'react';
import {createExportRequest} from '../../../api/adminSubmissions';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/inputs/ChipGroup';
import SearchField from '../../../components/inputs/SearchField';
import PagedList from '../../../components/lists/PagedList';
import Screen from '../../../components/Screen';
import EmptyState from '../../../components/states/EmptyState';
import {SUBMISSION_STATUSES} from '../../../forms/submissionStatus';
import {useAdminForm} from '../../../hooks/useAdminForms';
import {
  isOldestFirst,
  useSubmissionsForReview,
  WAITING_STATUSES,
} from '../../../hooks/useAdminSubmissions';
import {useShareExport} from '../../../hooks/useShareExport';
import {formatDateOnly} from '../../../utils/dates';
import FormFilter from './FormFilter';
import SubmissionRow from './SubmissionRow';

const STATUS_OPTIONS = [
  {value: 'waiting', label: 'Waiting', statuses: WAITING_STATUSES},
  {value: 'all', label: 'All', statuses: []},
  ...SUBMISSION_STATUSES.map(({value, label}) => ({
    value,
    label,
    statuses: [value],
  })),
];

const NOTHING_WAITING_STATE = {
  icon: 'clipboard-check-outline',
  tone: 'success',
  title: 'Nothing is waiting',
  message: 'New submissions of the forms that you review appear here.',
};

const NO_RESULTS_STATE = {
  icon: 'magnify',
  title: 'No submissions found',
  message: 'Try another name, number, form or status.',
};

const SubmissionReviewListScreen = ({navigation, route}) => {
  const [formId, setFormId] = useState(route.params?.formId);
  const [statusValue, setStatusValue] = useState('waiting');
  const [query, setQuery] = useState('');
  const {statuses} = STATUS_OPTIONS.find(({value}) => value === statusValue);
  const filter = {formId, statuses, query};
  const submissionsQuery = useSubmissionsForReview(filter);
  const {data: form} = useAdminForm(formId);
  const {shareExport, isExporting} = useShareExport();
  const isQueue = isOldestFirst(filter);

  const handleExport = () =>
    shareExport({
      ...createExportRequest(filter),
      fileName: `${form?.title ?? 'Submissions'} ${formatDateOnly(new Date())}.csv`,
    });

  const renderItem = ({item}) => (
    <SubmissionRow
      submission={item}
      onPress={() =>
        navigation.push('SubmissionReview', {
          submissionId: item.id,
          queueFilter: isQueue ? filter : undefined,
        })
      }
    />
  );

  return (
    <Screen
      title="Submissions"
      subtitle={isQueue ? 'Oldest first' : 'Newest first'}
      query={submissionsQuery}
      actions={
        <Button
          variant="text"
          label="Export"
          isLoading={isExporting}
          disabled={submissionsQuery.items.length === 0}
          onPress={handleExport}
        />
      }>
      <PagedList
        isGrouped
        query={submissionsQuery}
        renderItem={renderItem}
        header={
          <>
            <SearchField label="Name or number" onSearch={setQuery} />
            <FormFilter formId={formId} form={form} onChange={setFormId} />
            <ChipGroup
              isScrollable
              label="Status"
              options={STATUS_OPTIONS}
              value={statusValue}
              onChange={setStatusValue}
            />
          </>
        }
        emptyState={
          <EmptyState
            {...(statusValue === 'waiting' && !query
              ? NOTHING_WAITING_STATE
              : NO_RESULTS_STATE)}
            actionLabel={
              statusValue === 'all' ? undefined : 'Show every status'
            }
            onAction={() => setStatusValue('all')}
          />
        }
      />
    </Screen>
  );
};

export default SubmissionReviewListScreen;
