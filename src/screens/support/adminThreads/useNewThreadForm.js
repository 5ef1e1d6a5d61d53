import uuid from 'react-native-uuid';
import {getErrorMessage} from '../../../api/errorMessages';
import {useCreateAdminThread} from '../../../hooks/useAdminThreads';
import {useLocalDraftForm} from '../../../hooks/useLocalDraftForm';

const ALREADY_SENT_MESSAGE =
  'An earlier version was already sent. Send again to start a second conversation.';

// The key is part of the local draft, so a resend after a restart makes no second thread.
const createValues = () => ({
  idempotencyKey: uuid.v4(),
  admins: [],
  subject: '',
  text: '',
  isApprovalRequest: false,
});

const createThreadInput = ({admins, subject, text, isApprovalRequest}) => ({
  memberAdminIds: admins.map(({id}) => id),
  subject,
  text,
  approval: isApprovalRequest ? 'requested' : 'none',
});

const hasSameContent = (values, otherValues) =>
  JSON.stringify(createThreadInput(values)) ===
  JSON.stringify(createThreadInput(otherValues));

const isKeyReused = error => error.code === 'idempotency_key_reused';

const describeError = error =>
  isKeyReused(error)
    ? ALREADY_SENT_MESSAGE
    : getErrorMessage(error.fieldErrors[0] ?? error);

export const useNewThreadForm = ({onCreated}) => {
  const {form, hasLocalDraft, discardLocalDraft} = useLocalDraftForm({
    storageName: 'adminThreadDraft',
    createValues,
    hasSameContent,
  });
  const createThread = useCreateAdminThread({
    onSuccess: discardLocalDraft,
    onError: error => {
      if (isKeyReused(error)) {
        form.setValue('idempotencyKey', uuid.v4());
      }
    },
  });

  const handleValid = values =>
    createThread.mutate(
      {...createThreadInput(values), idempotencyKey: values.idempotencyKey},
      {onSuccess: onCreated},
    );

  return {
    form,
    hasLocalDraft,
    sendThread: form.handleSubmit(handleValid),
    isSending: createThread.isPending,
    errorMessage: createThread.error && describeError(createThread.error),
  };
};
