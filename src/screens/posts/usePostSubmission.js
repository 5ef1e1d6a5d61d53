import {useState} from 'react';
import {Keyboard} from 'react-native';
import {getErrorMessage, getFieldErrorMessage} from '../../api/errorMessages';
import {useToast} from '../../context/ToastContext';
import {useCreateItem, useUpdateItem} from '../../hooks/useAdminItems';
import {applyFieldErrors} from '../../utils/fieldErrors';
import {getSavedMessage} from './postText';
import {hasBeenPublished, createItemInput} from './postValues';

const shouldConfirmAlert = (item, values) => {
  const isAlreadySent = hasBeenPublished(item) && item.isEmergency;
  return (
    values.isEmergency &&
    ['scheduled', 'published'].includes(values.status) &&
    (!isAlreadySent || values.notifyAgain)
  );
};

/**
 * `submitPost(status)` validates the form and saves it with that status. An alert is
 * saved only after confirmation: spread `confirmationProps` on an AlertConfirmation.
 */
export const usePostSubmission = ({
  form,
  item,
  baseUpdatedAt,
  blockingMessage,
  onSaved,
}) => {
  const showToast = useToast();
  const createItem = useCreateItem();
  const updateItem = useUpdateItem();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = item ? updateItem : createItem;
  const fieldError = mutation.error?.fieldErrors[0];

  // The invalid field may be scrolled out of view.
  const showValidationError = message => showToast(message, {tone: 'danger'});

  const handleSaved = savedItem => {
    showToast(getSavedMessage(item, savedItem));
    onSaved(savedItem);
  };

  // Other errors are returned as errorMessage.
  const handleFieldErrors = error => {
    if (error.fieldErrors.length > 0) {
      applyFieldErrors(error, form);
      showValidationError(getFieldErrorMessage(error.fieldErrors[0]));
    }
  };

  // A save after item_changed replaces the newer version. Any other retry
  // repeats the previous request, so that it keeps its idempotency key.
  const getBaseUpdatedAt = () =>
    mutation.error?.code === 'item_changed'
      ? item.updatedAt
      : (mutation.variables?.baseUpdatedAt ?? baseUpdatedAt);

  const savePost = () =>
    mutation
      .mutateAsync({
        ...createItemInput(form.getValues()),
        baseUpdatedAt: getBaseUpdatedAt(),
      })
      .then(handleSaved, handleFieldErrors);

  const handleValid = values => {
    Keyboard.dismiss();
    if (blockingMessage) {
      showValidationError(blockingMessage);
    } else if (shouldConfirmAlert(item, values)) {
      setIsConfirming(true);
    } else {
      savePost();
    }
  };

  const handleInvalid = errors =>
    showValidationError(Object.values(errors)[0].message);

  const submitPost = status => {
    form.setValue('status', status);
    return form.handleSubmit(handleValid, handleInvalid)();
  };

  return {
    submitPost,
    savingStatus: mutation.isPending ? mutation.variables.status : null,
    isSaved: mutation.isSuccess,
    errorMessage:
      mutation.error && !fieldError ? getErrorMessage(mutation.error) : null,
    confirmationProps: {
      isVisible: isConfirming,
      onConfirm: savePost,
      onClose: () => setIsConfirming(false),
    },
  };
};
