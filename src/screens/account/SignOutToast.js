import {useEffect} from 'react';
import {useRuntime} from '../../context/RuntimeContext';
import {useToast} from '../../context/ToastContext';

/** Confirms a sign-out, which has unmounted the screen that started it. */
const SignOutToast = () => {
  const {sessionEndReason} = useRuntime();
  const showToast = useToast();

  useEffect(() => {
    if (sessionEndReason === 'signedOut') {
      showToast('You’re signed out');
    }
  }, [sessionEndReason, showToast]);

  return null;
};

export default SignOutToast;
