import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../../../api/errorMessages';
import Button from '../../../components/Button';
import FormTextField from '../../../components/inputs/FormTextField';
import Sheet from '../../../components/modals/Sheet';
import UnsavedChangesGuard from '../../../components/modals/UnsavedChangesGuard';
import Notice from '../../../components/Notice';
import {useToast} from '../../../context/ToastContext';
import {useActionAfterClose} from '../../../hooks/useActionAfterClose';
import {useReviewSubmission} from '../../../hooks/useAdminSubmissions';
import {requireText} from '../../../utils/validation';

const MAX_COMMENT_LENGTH = 2000;

/**
 * Confirms one of reviewActions. Closing the sheet keeps the comment, and
 * `onSent` runs once the sheet has closed.
 */
const ReviewSheet = ({isVisible, action, submission, onSent, onClose}) => {
  const showToast = useToast();
  const review = useReviewSubmission(submission);
  const isCommentRequired = Boolean(action.requiredMessage);
  const {control, formState, handleSubmit, clearErrors, reset} = useForm({
    defaultValues: {adminComment: ''},
  });

  const handleClose = () => {
    clearErrors();
    onClose();
  };
  const {closeWithAction, runPendingAction} = useActionAfterClose(handleClose);

  const handleClosed = () => {
    if (review.isError) {
      review.reset();
    }
    runPendingAction();
  };

  const handleSend = ({adminComment}) =>
    review.mutate(
      {status: action.status, adminComment},
      {
        onSuccess: () => {
          reset();
          closeWithAction(onSent);
        },
        onError: error => {
          if (error.status === 409) {
            closeWithAction(() =>
              showToast(getErrorMessage(error), {tone: 'danger'}),
            );
          }
        },
      },
    );

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={action.title}
        // The sheet stays until the request ends, so that a failure is seen.
        onClose={() => !review.isPending && handleClose()}
        onClosed={handleClosed}
        footer={
          <Button
            label={action.buttonLabel}
            isLoading={review.isPending}
            onPress={handleSubmit(handleSend)}
          />
        }>
        {review.isError && (
          <Notice tone="danger" message={getErrorMessage(review.error)} />
        )}
        <FormTextField
          multiline
          control={control}
          name="adminComment"
          label={action.commentLabel}
          help={action.help}
          isRequired={isCommentRequired}
          autoFocus={isCommentRequired}
          rules={action.requiredMessage && requireText(action.requiredMessage)}
          maxLength={MAX_COMMENT_LENGTH}
        />
      </Sheet>
      <UnsavedChangesGuard
        hasUnsavedChanges={formState.isDirty}
        message="Your comment hasn’t been sent."
      />
    </>
  );
};

export default ReviewSheet;
