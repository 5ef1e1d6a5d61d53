import {useRef} from 'react';
import PagedList from '../../../components/lists/PagedList';
import EmptyState from '../../../components/states/EmptyState';
import {useRespondents} from '../../../hooks/useEmergencies';
import RecordAnswerSheet from './RecordAnswerSheet';
import RespondentRow from './RespondentRow';

const EMPTY_STATES_BY_STATUS = {
  need_help: {
    icon: 'hand-heart-outline',
    title: 'No requests for help',
    message: 'Admins are notified as soon as someone asks.',
  },
  no_answer: {
    icon: 'account-check-outline',
    tone: 'success',
    title: 'Everyone has answered',
    message: 'There is nobody left to call or remind.',
  },
  safe: {
    icon: 'account-clock-outline',
    title: 'Nobody is marked safe yet',
    message: 'If someone phones in, tap their name under No answer.',
  },
};

const NO_RESULTS_STATE = {
  icon: 'magnify',
  title: 'Nobody found',
  message: 'Try another name. Only people who got this alert are listed.',
};

/** `filter` is `{status}` or `{query}`. Pulling to refresh also calls `onRefresh`. */
const RespondentList = ({itemId, filter, header, onRefresh}) => {
  const query = useRespondents(itemId, filter);
  const sheetRef = useRef(null);

  const refetchAll = () => Promise.all([query.refetch(), onRefresh()]);

  const renderRespondent = ({item: respondent}) => (
    <RespondentRow
      respondent={respondent}
      hasStatusLabel={!filter.status}
      onPress={() => sheetRef.current.open(respondent)}
    />
  );

  return (
    <>
      <PagedList
        isGrouped
        query={{...query, refetch: refetchAll}}
        header={header}
        renderItem={renderRespondent}
        emptyState={
          <EmptyState
            {...(EMPTY_STATES_BY_STATUS[filter.status] ?? NO_RESULTS_STATE)}
          />
        }
      />
      <RecordAnswerSheet ref={sheetRef} itemId={itemId} />
    </>
  );
};

export default RespondentList;
