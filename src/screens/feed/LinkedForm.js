import {useNavigation} from '@react-navigation/native';
import Notice from '../../components/Notice';
import {useFormAvailability} from '../../hooks/useFormAvailability';
import {useRequireSignIn} from '../../hooks/useRequireSignIn';
import {useSession} from '../../hooks/useSession';
import LinkedFormCard from './LinkedFormCard';

const SIGN_IN_MESSAGE = 'Sign in to fill in this form.';

const UNAVAILABLE_MESSAGES = {
  closed: 'This form is closed and no longer takes submissions.',
  approval_pending:
    'You can’t open this form until the band office approves your account.',
  not_in_audience:
    'This form is not for your groups. If you need it, ask the band office.',
};

/** Offers a post's form, or says why the reader cannot open it. */
const LinkedForm = ({formId}) => {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const {isSignedIn} = useSession();
  const {data: availability, refetch} = useFormAvailability(formId);
  const unavailableMessage = UNAVAILABLE_MESSAGES[availability?.state];

  const openForm = () => navigation.navigate('FormFill', {formId});

  // The account that has just signed in may be outside the form's audience.
  const openFormIfAvailable = async () => {
    const {data} = await refetch();
    if (!UNAVAILABLE_MESSAGES[data?.state] && navigation.isFocused()) {
      openForm();
    }
  };

  if (unavailableMessage) {
    return (
      <Notice
        tone="warning"
        icon="lock-outline"
        title={availability.title}
        message={unavailableMessage}
      />
    );
  }
  // While the availability is unknown the button stays, because the form may be cached.
  return (
    <LinkedFormCard
      title={availability?.title}
      hint={isSignedIn ? undefined : SIGN_IN_MESSAGE}
      onOpen={
        isSignedIn
          ? openForm
          : () => requireSignIn(openFormIfAvailable, SIGN_IN_MESSAGE)
      }
    />
  );
};

export default LinkedForm;
