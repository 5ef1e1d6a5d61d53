import ResponseCounts from '../../components/ResponseCounts';
import {CHECK_IN_STATUSES} from './checkInStatuses';

const createTile = (status, count) => {
  const {pluralLabel, tone} = CHECK_IN_STATUSES[status];
  return {label: pluralLabel, count, tone};
};

/** children appear below the counts. */
const CheckInCounts = ({emergency, children}) => {
  const {safeCount, needHelpCount, noAnswerCount} = emergency;
  const answeredCount = safeCount + needHelpCount;

  return (
    <ResponseCounts
      answeredCount={answeredCount}
      totalCount={answeredCount + noAnswerCount}
      tiles={[
        createTile('safe', safeCount),
        createTile('need_help', needHelpCount),
        createTile('no_answer', noAnswerCount),
      ]}>
      {children}
    </ResponseCounts>
  );
};

export default CheckInCounts;
