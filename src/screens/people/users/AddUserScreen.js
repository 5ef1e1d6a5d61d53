import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../../../api/errorMessages';
import Button from '../../../components/Button';
import FormField from '../../../components/inputs/FormField';
import FormTextField from '../../../components/inputs/FormTextField';
import UnsavedChangesGuard from '../../../components/modals/UnsavedChangesGuard';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import {useToast} from '../../../context/ToastContext';
import {useCreateUser} from '../../../hooks/useAdminUsers';
import {applyFieldErrors} from '../../../utils/fieldErrors';
import {
  EMAIL_FIELD_PROPS,
  NAME_FIELD_PROPS,
  PHONE_FIELD_PROPS,
} from '../../../utils/profileFields';
import GroupsField from './GroupsField';

const AddUserScreen = ({navigation}) => {
  const showToast = useToast();
  const createUser = useCreateUser();
  const guardRef = useRef(null);
  const form = useForm({
    defaultValues: {displayName: '', email: '', phone: '', groupIds: []},
  });
  const {control} = form;

  const handleCreated = user => {
    showToast(`${user.displayName} was added`);
    // The admin may have left while the request was pending.
    if (guardRef.current) {
      guardRef.current.allowLeaving();
      navigation.replace('UserDetail', {userId: user.id});
    }
  };

  const handleError = error => {
    const message = getErrorMessage(error);
    if (error.code === 'email_taken') {
      form.setError('email', {message}, {shouldFocus: true});
    } else if (!applyFieldErrors(error, form)) {
      showToast(message, {tone: 'danger'});
    }
  };

  const handleAdd = form.handleSubmit(values =>
    createUser.mutateAsync(values).then(handleCreated, handleError),
  );

  return (
    <Screen
      isScrollable
      title="Add a person"
      footer={<Button label="Add person" onPress={handleAdd} />}>
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={control}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        help="Their sign-in codes go to this address."
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        {...PHONE_FIELD_PROPS}
        control={control}
        label="Phone number (optional)"
        help="So that you can call them in an emergency."
        autoComplete="off"
      />
      <FormField
        component={GroupsField}
        control={control}
        name="groupIds"
        label="Groups (optional)"
      />
      <Notice message="They’re approved right away. No invitation is sent, so tell them to sign in with this email." />
      <UnsavedChangesGuard
        ref={guardRef}
        hasUnsavedChanges={form.formState.isDirty}
      />
    </Screen>
  );
};

export default AddUserScreen;
