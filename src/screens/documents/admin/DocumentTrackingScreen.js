import {useState} from 'react';
import ChipGroup from '../../../components/inputs/ChipGroup';
import SearchField from '../../../components/inputs/SearchField';
import PagedList from '../../../components/lists/PagedList';
import RemindButton from '../../../components/RemindButton';
import Screen from '../../../components/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryView from '../../../components/states/QueryView';
import Skeleton from '../../../components/states/Skeleton';
import Toolbar from '../../../components/Toolbar';
import {
  useSendDocumentReminder,
  useSentDocument,
  useSentRequests,
} from '../../../hooks/useAdminDocuments';
import {useCommunityDate} from '../../../hooks/useCommunityDate';
import {hasDisplayableData} from '../../../utils/queries';
import {BADGES_BY_STATE, formatSentDates} from '../requestStatus';
import RecipientRow from './RecipientRow';
import TrackingSummary from './TrackingSummary';

const MIN_RECIPIENT_COUNT_FOR_SEARCH = 5;

const STATE_OPTIONS = [
  {value: undefined, label: 'Everyone'},
  ...Object.entries(BADGES_BY_STATE).map(([value, {label}]) => ({
    value,
    label,
  })),
];

const DocumentTrackingScreen = ({route}) => {
  const {documentId} = route.params;
  const today = useCommunityDate();
  const [state, setState] = useState();
  const [searchText, setSearchText] = useState('');
  const documentQuery = useSentDocument(documentId);
  const requestsQuery = useSentRequests({documentId, state, query: searchText});
  const reminder = useSendDocumentReminder();
  const sentDocument = hasDisplayableData(documentQuery)
    ? documentQuery.data
    : undefined;

  const refetchQueries = () =>
    Promise.all([documentQuery.refetch(), requestsQuery.refetch()]);

  const sendReminder = async () =>
    (await reminder.mutateAsync(documentId)).openCount;

  const renderRecipients = ({dueAt}) => (
    <PagedList
      isGrouped
      query={{...requestsQuery, refetch: refetchQueries}}
      renderItem={({item}) => (
        <RecipientRow request={{...item, dueAt}} today={today} />
      )}
      header={
        <>
          {/* The summary would push search results under the keyboard. */}
          {!searchText && <TrackingSummary sentDocument={sentDocument} />}
          <ChipGroup
            isScrollable
            label="Answer"
            options={STATE_OPTIONS}
            value={state}
            onChange={setState}
          />
        </>
      }
      emptyState={
        <EmptyState
          icon="account-search-outline"
          title="Nobody found"
          message="Try another filter or name."
        />
      }
    />
  );

  return (
    <Screen
      title={sentDocument?.title ?? 'Sent document'}
      subtitle={sentDocument && formatSentDates(sentDocument, today)}
      query={documentQuery}
      footer={
        sentDocument?.openCount > 0 && (
          <RemindButton
            recipientCount={sentDocument.openCount}
            remindedAt={sentDocument.remindedAt}
            message="Everyone who hasn’t answered gets a notification."
            isLoading={reminder.isPending}
            onSend={sendReminder}
          />
        )
      }>
      {sentDocument?.recipientCount >= MIN_RECIPIENT_COUNT_FOR_SEARCH && (
        <Toolbar>
          <SearchField label="Search by name" onSearch={setSearchText} />
        </Toolbar>
      )}
      <QueryView
        query={documentQuery}
        subject="document"
        skeleton={<Skeleton variant="rows" />}>
        {renderRecipients}
      </QueryView>
    </Screen>
  );
};

export default DocumentTrackingScreen;
