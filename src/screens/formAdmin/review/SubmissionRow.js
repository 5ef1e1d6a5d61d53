import SubmissionStatusBadge from '../../../components/forms/SubmissionStatusBadge';
import ListRow from '../../../components/ListRow';
import {formatReferenceNumber} from '../../../forms/submissionStatus';
import {formatShortDate} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';

const SubmissionRow = ({submission, onPress}) => {
  const sentLabel = submission.revisionNumber > 1 ? 'Sent again' : 'Sent';
  const details = joinDetails(
    formatReferenceNumber(submission.referenceNumber),
    `${sentLabel} ${formatShortDate(submission.submittedAt)}`,
  );

  return (
    <ListRow
      title={submission.userName}
      subtitle={`${submission.formTitle}\n${details}`}
      trailing={<SubmissionStatusBadge status={submission.status} />}
      onPress={onPress}
    />
  );
};

export default SubmissionRow;
