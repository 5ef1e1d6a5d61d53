import Button from '../../../components/Button';
import FormTextField from '../../../components/inputs/FormTextField';
import {useUpdateProfile} from '../../../hooks/useAccount';
import {NAME_FIELD_PROPS} from '../../../utils/profileFields';
import SignInError from './SignInError';
import StepHeading from './StepHeading';
import {useSignInForm} from './useSignInForm';

const NameStep = ({onSkip}) => {
  const updateProfile = useUpdateProfile();
  const {control, submitForm, isSubmitting, error, waitSeconds} = useSignInForm(
    {
      defaultValues: {displayName: ''},
      onSubmit: ({displayName}) =>
        updateProfile.mutateAsync({displayName: displayName.trim()}),
    },
  );

  return (
    <>
      <StepHeading title="What’s your name?">
        The band office sees it on the forms and messages you send. You can
        change it in Settings.
      </StepHeading>
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={control}
        autoComplete="name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <SignInError error={error} waitSeconds={waitSeconds} />
      <Button label="Continue" isLoading={isSubmitting} onPress={submitForm} />
      <Button variant="text" label="Skip for now" onPress={onSkip} />
    </>
  );
};

export default NameStep;
