import {getErrorMessage} from '../../../api/errorMessages';
import Notice from '../../../components/Notice';
import {useAnnouncement} from '../../../hooks/useAnnouncement';

/** Shows a failed request. A rate limit counts down and then disappears. */
const SignInError = ({error, waitSeconds}) => {
  // Announced once, not every second.
  useAnnouncement(error && waitSeconds > 0 && getErrorMessage(error));

  if (waitSeconds > 0) {
    return (
      <Notice
        tone="warning"
        icon="timer-sand"
        message={getErrorMessage({...error, retryAfterSeconds: waitSeconds})}
      />
    );
  }
  if (error && !error.retryAfterSeconds) {
    return <Notice tone="danger" message={getErrorMessage(error)} />;
  }
  return null;
};

export default SignInError;
