import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../../../api/errorMessages';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import FormTextField from '../../../components/inputs/FormTextField';
import Sheet from '../../../components/modals/Sheet';
import Notice from '../../../components/Notice';
import {useToast} from '../../../context/ToastContext';
import {useActionAfterClose} from '../../../hooks/useActionAfterClose';
import {useDecideApproval} from '../../../hooks/useAdminThreads';
import {formatDayAndTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {MAX_NOTE_LENGTH} from '../thread/threadLimits';
import DecisionButtons from './DecisionButtons';
import {APPROVAL_BADGES} from './threadLabels';

const TITLES = {
  approved: 'Approve this request?',
  declined: 'Decline this request?',
};

/** Confirms `approval` for `request`, or offers both decisions without it. */
const DecisionSheet = ({isVisible, request, approval, onClose}) => {
  const showToast = useToast();
  const decision = useDecideApproval();
  const {control, handleSubmit} = useForm({defaultValues: {note: ''}});
  const {closeWithAction, runPendingAction} = useActionAfterClose(onClose);

  const handleSuccess = decided =>
    closeWithAction(() => showToast(APPROVAL_BADGES[decided.approval].label));

  const handleError = error => {
    if (error.status === 409) {
      closeWithAction(() =>
        showToast(getErrorMessage(error), {tone: 'warning'}),
      );
    }
  };

  const handleDecide = chosenApproval =>
    handleSubmit(({note}) =>
      decision.mutate(
        {request, approval: chosenApproval, note},
        {onSuccess: handleSuccess, onError: handleError},
      ),
    )();

  const handleClosed = () => {
    decision.reset();
    runPendingAction();
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={TITLES[approval] ?? 'Approval requested'}
      // The sheet stays until the request ends, so that a failure is seen.
      onClose={() => !decision.isPending && onClose()}
      onClosed={handleClosed}
      footer={
        <>
          {decision.isError && (
            <Notice tone="danger" message={getErrorMessage(decision.error)} />
          )}
          <DecisionButtons
            onlyApproval={approval}
            pendingApproval={decision.isPending && decision.variables.approval}
            onPress={handleDecide}
          />
        </>
      }>
      <Card>
        <AppText variant="bodyStrong">{request.text}</AppText>
        <AppText variant="caption">
          {joinDetails(
            request.authorName,
            `Asked ${formatDayAndTime(request.createdAt)}`,
          )}
        </AppText>
      </Card>
      <FormTextField
        multiline
        control={control}
        name="note"
        label="Note (optional)"
        help="Everyone in this conversation sees it. A decision can’t be changed."
        maxLength={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
};

export default DecisionSheet;
