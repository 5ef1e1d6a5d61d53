import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {
  getErrorMessage,
  getFieldErrorMessage,
} from '../../../api/errorMessages';
import {useToast} from '../../../context/ToastContext';
import {useSendDocument} from '../../../hooks/useAdminDocuments';
import {useUploads} from '../../../hooks/useUploads';
import {formatPeopleCount} from '../../../utils/people';
import {createSendValues, createSendInput} from './sendValues';

const getSendErrorMessage = error => {
  // An earlier attempt with other values succeeded, but its response was lost.
  if (error.code === 'idempotency_key_reused') {
    return 'This was already sent, without your last changes. Find it in Sent documents.';
  }
  const [fieldError] = error.fieldErrors;
  return fieldError ? getFieldErrorMessage(fieldError) : getErrorMessage(error);
};

/**
 * `submitForm` validates the form, which is sent after a confirmation: spread
 * `confirmationProps` on a ConfirmDialog. `params` are those of createSendValues.
 */
export const useSendForm = ({params, onSent}) => {
  const showToast = useToast();
  const sendDocument = useSendDocument();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({defaultValues: createSendValues(params)});
  const uploadList = useUploads({
    onChange: ([file]) => {
      form.setValue('attachmentId', file?.id ?? null);
      form.clearErrors('attachmentId');
    },
  });

  const handleValid = () => setIsConfirming(true);

  // The invalid field may be scrolled out of view.
  const handleInvalid = () =>
    showToast('Some details are missing or need a change.', {tone: 'danger'});

  const handleConfirm = () =>
    sendDocument.mutate(createSendInput(form.getValues()), {
      onSuccess: sentDocument => {
        showToast(`Sent to ${formatPeopleCount(sentDocument.recipientCount)}`);
        onSent(sentDocument);
      },
    });

  return {
    form,
    uploadList,
    submitForm: form.handleSubmit(handleValid, handleInvalid),
    hasUnsavedChanges: form.formState.isDirty || uploadList.uploads.length > 0,
    isSending: sendDocument.isPending,
    errorMessage: sendDocument.error && getSendErrorMessage(sendDocument.error),
    confirmationProps: {
      isVisible: isConfirming,
      onConfirm: handleConfirm,
      onClose: () => setIsConfirming(false),
    },
  };
};
