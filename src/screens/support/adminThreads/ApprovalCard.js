import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import {formatDayAndTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import DecisionButtons from './DecisionButtons';
import {APPROVAL_BADGES} from './threadLabels';

const ApprovalOutcome = ({request, onDecide}) => {
  const {approval, deciderName = 'a former admin', decidedAt, note} = request;
  const {label, tone} = APPROVAL_BADGES[approval];

  if (decidedAt) {
    return (
      <>
        <AppText variant="label" color={tone}>
          {label} by {deciderName}, {formatDayAndTime(decidedAt)}
        </AppText>
        {Boolean(note) && <AppText selectable>{note}</AppText>}
      </>
    );
  }
  return request.isOwn ? (
    <AppText variant="label" color={tone}>
      Waiting for another admin to decide
    </AppText>
  ) : (
    <DecisionButtons onPress={onDecide} />
  );
};

/** @param {{request: import('../thread/messageRows').MessageRow}} props */
const ApprovalCard = ({request, onDecide}) => (
  <Card>
    <Badge {...APPROVAL_BADGES[request.approval]} />
    <AppText selectable variant="bodyStrong">
      {request.text}
    </AppText>
    <AppText variant="caption">
      {joinDetails(request.isOwn && 'You', request.caption)}
    </AppText>
    {!request.entry && (
      <>
        <Divider />
        <ApprovalOutcome request={request} onDecide={onDecide} />
      </>
    )}
  </Card>
);

export default ApprovalCard;
