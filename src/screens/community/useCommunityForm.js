import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../../api/errorMessages';
import {useToast} from '../../context/ToastContext';
import {useUpdateCommunity} from '../../hooks/useCommunity';
import {applyFieldErrors} from '../../utils/fieldErrors';

/** Returns the form of CommunityFields, and `handleSave`, which validates and saves it. */
export const useCommunityForm = ({defaultValues, onSaved}) => {
  const form = useForm({defaultValues});
  const updateCommunity = useUpdateCommunity();
  const showToast = useToast();

  const handleError = error => {
    if (!applyFieldErrors(error, form)) {
      showToast(getErrorMessage(error), {tone: 'danger'});
    }
  };

  const handleSave = form.handleSubmit(values =>
    updateCommunity.mutateAsync(values).then(onSaved, handleError),
  );

  return {form, handleSave};
};
