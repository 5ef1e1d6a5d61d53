import {useNavigation} from '@react-navigation/native';
import {getErrorMessage} from '../../api/errorMessages';
import ActionSheet from '../../components/modals/ActionSheet';
import {useToast} from '../../context/ToastContext';
import {useUpdateForm} from '../../hooks/useAdminForms';
import {createFormInput, getFormValues} from './builder/formValues';

const CLOSE_ACTION = {
  label: 'Close form',
  description: 'Stops new submissions. You can reopen it.',
  icon: 'lock-outline',
  tone: 'warning',
};

const REOPEN_ACTION = {
  label: 'Reopen form',
  description: 'Takes new submissions again',
  icon: 'lock-open-variant-outline',
  tone: 'success',
};

const FormActions = ({form, isVisible, onClose}) => {
  const navigation = useNavigation();
  const showToast = useToast();
  const updateForm = useUpdateForm();

  const handleToggleOpen = () =>
    updateForm.mutate(
      {
        ...createFormInput(getFormValues(form)),
        open: !form.open,
        baseUpdatedAt: form.updatedAt,
      },
      {
        onSuccess: ({open}) =>
          showToast(open ? 'Form reopened' : 'Form closed'),
        onError: error => showToast(getErrorMessage(error), {tone: 'danger'}),
      },
    );

  const actions = [
    form.isReviewer && {
      label: 'See submissions',
      icon: 'clipboard-check-outline',
      onPress: () =>
        navigation.navigate('SubmissionReviewList', {formId: form.id}),
    },
    {
      label: 'Make a copy',
      description: 'Start a new form with the same questions',
      icon: 'content-copy',
      onPress: () =>
        navigation.navigate('FormBuilder', {sourceFormId: form.id}),
    },
    {...(form.open ? CLOSE_ACTION : REOPEN_ACTION), onPress: handleToggleOpen},
  ];

  return (
    <ActionSheet
      isVisible={isVisible}
      title={form.title}
      actions={actions.filter(Boolean)}
      onClose={onClose}
    />
  );
};

export default FormActions;
