import {getSubmissionStatus} from '../../forms/submissionStatus';
import Badge from '../Badge';

const SubmissionStatusBadge = ({status}) => {
  const {label, icon, tone} = getSubmissionStatus(status);

  return <Badge label={label} icon={icon} tone={tone} />;
};

export default SubmissionStatusBadge;
