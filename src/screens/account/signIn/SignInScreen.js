import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useUpdatePreferences} from '../../../hooks/usePreferences';
import {useSession} from '../../../hooks/useSession';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import NameStep from './NameStep';
import SignInLayout from './SignInLayout';
import StepHeading from './StepHeading';
import {usePendingCodeRequest} from './usePendingCodeRequest';

const SignInScreen = ({navigation, route}) => {
  const {user, isSignedIn} = useSession();
  const updatePreferences = useUpdatePreferences();
  const isFocused = useIsFocused();
  const {pendingEmail, saveRequest, clearRequest} = usePendingCodeRequest();
  const [email, setEmail] = useState(pendingEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(Boolean(pendingEmail));
  const isComplete = Boolean(user?.displayName);

  const handleClose = () => navigation.goBack();

  const handleCodeSent = recipientEmail => {
    setEmail(recipientEmail);
    setIsCodeSent(true);
    saveRequest(recipientEmail);
  };

  const handleChangeEmail = () => {
    setIsCodeSent(false);
    clearRequest();
  };

  // The system's back action returns from the code to the email.
  usePreventRemove(isCodeSent && !isSignedIn, handleChangeEmail);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        updatePreferences({hasSeenWelcome: true}),
      ),
    [navigation, updatePreferences],
  );

  useEffect(() => {
    if (isComplete && isFocused) {
      navigation.goBack();
    }
  }, [isComplete, isFocused, navigation]);

  const renderStep = () => {
    if (isComplete) {
      return (
        <StepHeading title="You’re signed in">
          Welcome, {user.displayName}.
        </StepHeading>
      );
    }
    if (isSignedIn) {
      return <NameStep onSkip={handleClose} />;
    }
    if (isCodeSent) {
      return <CodeStep email={email} onChangeEmail={handleChangeEmail} />;
    }
    return (
      <EmailStep
        initialEmail={email}
        reason={route.params?.reason}
        onCodeSent={handleCodeSent}
        onSkip={handleClose}
      />
    );
  };

  return <SignInLayout>{renderStep()}</SignInLayout>;
};

export default SignInScreen;
