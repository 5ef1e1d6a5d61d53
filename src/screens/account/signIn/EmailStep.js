import {View} from 'react-native';
import Button from '../../../components/Button';
import FormTextField from '../../../components/inputs/FormTextField';
import Notice from '../../../components/Notice';
import {useRuntime} from '../../../context/RuntimeContext';
import {useRequestSignInCode} from '../../../hooks/useAccount';
import {EMAIL_FIELD_PROPS} from '../../../utils/profileFields';
import SignInError from './SignInError';
import SignInHelp from './SignInHelp';
import StepHeading from './StepHeading';
import {useSignInForm} from './useSignInForm';

const EmailStep = ({initialEmail, reason, onCodeSent, onSkip}) => {
  const hasSessionExpired = useRuntime().sessionEndReason === 'expired';
  const requestCode = useRequestSignInCode();
  const {control, submitForm, isSubmitting, error, waitSeconds} = useSignInForm(
    {
      defaultValues: {email: initialEmail},
      onSubmit: async values => {
        const email = values.email.trim();
        await requestCode.mutateAsync({email});
        onCodeSent(email);
      },
    },
  );
  // After either of these errors, an earlier request may have sent a code.
  const mayHaveCode = error?.status === 429 || error?.code === 'timeout';

  return (
    <>
      <StepHeading title="Welcome">
        We’ll email you a 6-digit code. No password needed.
      </StepHeading>
      {Boolean(reason) && <Notice message={reason} />}
      {hasSessionExpired && !reason && (
        <Notice
          tone="warning"
          title="You were signed out"
          message="Sign in again to get back your drafts and anything waiting to send."
        />
      )}
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        placeholder="you@example.org"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <SignInError error={error} waitSeconds={waitSeconds} />
      <Button
        label="Send my code"
        isLoading={isSubmitting}
        disabled={waitSeconds > 0}
        onPress={submitForm}
      />
      <View>
        {mayHaveCode && (
          <Button
            variant="text"
            label="I already have a code"
            onPress={() => onCodeSent(requestCode.variables.email)}
          />
        )}
        <Button
          variant="text"
          label="Continue without signing in"
          onPress={onSkip}
        />
        <SignInHelp />
      </View>
    </>
  );
};

export default EmailStep;
