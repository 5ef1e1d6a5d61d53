import {getErrorMessage} from '../../../api/errorMessages';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import ReturnComment from '../../../components/forms/ReturnComment';
import {useToast} from '../../../context/ToastContext';
import {useReviewSubmission} from '../../../hooks/useAdminSubmissions';
import {formatDayAndTime} from '../../../utils/dates';
import {findReturnComment} from './resubmission';
import TitleWithStatus from './TitleWithStatus';

/** Shows the status of `submission`, with the actions that do not decide it. */
const StatusCard = ({submission, onComment}) => {
  const showToast = useToast();
  const review = useReviewSubmission(submission);
  const returnComment = findReturnComment(submission);

  const handleMarkInReview = () =>
    review.mutate(
      {status: 'in_review'},
      {
        onSuccess: () => showToast('Marked as in review'),
        onError: error => showToast(getErrorMessage(error), {tone: 'danger'}),
      },
    );

  return (
    <Card>
      <TitleWithStatus status={submission.status}>
        <AppText role="heading" aria-level={2} variant="cardTitle">
          {submission.form.title}
        </AppText>
        <AppText variant="caption">
          {submission.revisions.length > 1 ? 'Sent again' : 'Sent'}{' '}
          {formatDayAndTime(submission.submittedAt)}
        </AppText>
      </TitleWithStatus>
      {Boolean(returnComment) && submission.status !== 'accepted' && (
        <ReturnComment title="Change requested" comment={returnComment} />
      )}
      <ButtonRow>
        {submission.status === 'submitted' && (
          <Button
            variant="secondary"
            label="Mark in review"
            isLoading={review.isPending}
            onPress={handleMarkInReview}
          />
        )}
        <Button variant="secondary" label="Comment" onPress={onComment} />
      </ButtonRow>
    </Card>
  );
};

export default StatusCard;
