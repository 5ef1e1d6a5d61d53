import {useState} from 'react';
import {View} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import CodeForm from './CodeForm';
import ResendCodeButton from './ResendCodeButton';
import SignInHelp from './SignInHelp';
import StepHeading from './StepHeading';
import {CODE_LIFETIME_MINUTES} from './usePendingCodeRequest';

const CodeStep = ({email, onChangeEmail}) => {
  // Each new code gets an empty form.
  const [resendCount, setResendCount] = useState(0);

  return (
    <>
      <StepHeading title="Check your email">
        We sent a code to <AppText variant="control">{email}</AppText>. It works
        for {CODE_LIFETIME_MINUTES} minutes. If you don’t see it, look in your
        junk mail.
      </StepHeading>
      <CodeForm key={resendCount} email={email} />
      <View>
        <ResendCodeButton
          email={email}
          onResent={() => setResendCount(count => count + 1)}
        />
        <Button
          variant="text"
          label="Use a different email"
          onPress={onChangeEmail}
        />
        <SignInHelp />
      </View>
    </>
  );
};

export default CodeStep;
