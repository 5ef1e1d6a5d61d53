import {getErrorMessage} from '../../../api/errorMessages';
import Button from '../../../components/Button';
import {useToast} from '../../../context/ToastContext';
import {useRequestSignInCode} from '../../../hooks/useAccount';
import {useCountdown} from '../../../hooks/useCountdown';
import {formatCountdown} from '../../../utils/waitTime';

// A new code replaces the previous one, so that email gets time to arrive.
const RESEND_DELAY_SECONDS = 30;

const ResendCodeButton = ({email, onResent}) => {
  const showToast = useToast();
  const requestCode = useRequestSignInCode();
  const [waitSeconds, startWait] = useCountdown(RESEND_DELAY_SECONDS);

  const handlePress = async () => {
    try {
      await requestCode.mutateAsync({email});
      startWait(RESEND_DELAY_SECONDS);
      showToast('We sent a new code');
      onResent();
    } catch (error) {
      startWait(error.retryAfterSeconds ?? 0);
      showToast(getErrorMessage(error), {tone: 'danger'});
    }
  };

  return (
    <Button
      variant="text"
      label={
        waitSeconds > 0
          ? `Send a new code in ${formatCountdown(waitSeconds)}`
          : 'Send a new code'
      }
      disabled={waitSeconds > 0}
      onPress={handlePress}
    />
  );
};

export default ResendCodeButton;
