import {useState} from 'react';
import {getErrorMessage} from '../../../api/errorMessages';
import {useToast} from '../../../context/ToastContext';
import {useCreateForm, useUpdateForm} from '../../../hooks/useAdminForms';
import {createFormInput} from './formValues';

/**
 * Validates and saves the builder's `form`. `baseUpdatedAt` is undefined for a
 * new form. If another admin has saved since, it asks before replacing that.
 */
export const useFormSaving = ({form, baseUpdatedAt, onSaved}) => {
  const showToast = useToast();
  const createForm = useCreateForm();
  const updateForm = useUpdateForm();
  const [hasConflict, setHasConflict] = useState(false);
  const mutation = baseUpdatedAt ? updateForm : createForm;

  const showError = message => showToast(message, {tone: 'danger'});

  const handleError = error => {
    if (error.code === 'form_changed') {
      setHasConflict(true);
    } else {
      const [fieldError] = error.fieldErrors;
      showError(getErrorMessage({...error, ...fieldError}));
    }
  };

  const saveValues = async (values, preconditions) => {
    try {
      await mutation.mutateAsync({
        ...createFormInput(values),
        ...preconditions,
      });
    } catch (error) {
      handleError(error);
      return;
    }
    showToast('Form saved');
    onSaved();
  };

  return {
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
    saveForm: form.handleSubmit(
      values => saveValues(values, {baseUpdatedAt}),
      // The invalid control may be scrolled out of view.
      errors => showError(Object.values(errors)[0].message),
    ),
    conflictDialogProps: {
      isVisible: hasConflict,
      onConfirm: () => saveValues(form.getValues()),
      onClose: () => setHasConflict(false),
    },
  };
};
