import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../../../api/errorMessages';
import Button from '../../../components/Button';
import FormTextField from '../../../components/FormTextField';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import {useToast} from '../../../context/ToastContext';
import {useUpdateProfile} from '../../../hooks/useAccount';
import {applyFieldErrors} from '../../../utils/fieldErrors';

/**
 * Shows one profile field and edits it in a sheet. The form outlives the sheet,
 * so closing it by accident keeps the typed text.
 */
const ProfileFieldRow = ({
  name,
  label,
  icon,
  sheetTitle,
  savedValue,
  ...fieldProps
}) => {
  const showToast = useToast();
  const updateProfile = useUpdateProfile();
  const [isEditing, setIsEditing] = useState(false);
  const form = useForm({values: {[name]: savedValue}});
  const {errors, isSubmitting} = form.formState;

  const handleSave = form.handleSubmit(async values => {
    try {
      await updateProfile.mutateAsync({[name]: values[name].trim()});
      setIsEditing(false);
      showToast(`${label} saved`);
    } catch (error) {
      if (!applyFieldErrors(error, form)) {
        form.setError('root', {message: getErrorMessage(error)});
      }
    }
  });

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        subtitle={savedValue || 'Not added'}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isVisible={isEditing}
        title={sheetTitle}
        onClose={() => setIsEditing(false)}
        footer={
          <Button label="Save" isLoading={isSubmitting} onPress={handleSave} />
        }>
        <FormTextField
          control={form.control}
          name={name}
          label={label}
          returnKeyType="done"
          onSubmitEditing={handleSave}
          {...fieldProps}
        />
        {errors.root && <Notice tone="danger" message={errors.root.message} />}
      </Sheet>
    </>
  );
};

export default ProfileFieldRow;
