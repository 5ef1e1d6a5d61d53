import {useNavigation} from '@react-navigation/native';
import {useSession} from '../../hooks/useSession';
import EmptyState from './EmptyState';

/** Explains a 401, 403 or 404. subject is the user's word for the record. */
const AccessErrorState = ({status, subject}) => {
  const navigation = useNavigation();
  const {isSignedIn} = useSession();

  // The server answers 404 to a visitor for a record that members can see.
  if (!isSignedIn) {
    return (
      <EmptyState
        icon="account-circle-outline"
        title="Please sign in"
        message={`This ${subject} is for members only, or it has been removed.`}
        actionLabel="Sign in"
        onAction={() => navigation.navigate('SignIn')}
      />
    );
  }

  const explanation =
    status === 403
      ? {
          icon: 'lock-outline',
          title: `You don’t have access to this ${subject}`,
          message: 'Ask the band office if you think you should.',
        }
      : {
          icon: 'file-hidden',
          title: `This ${subject} is no longer available`,
          message: 'It may have been removed, or it isn’t shared with you.',
        };
  return (
    <EmptyState
      {...explanation}
      tone="neutral"
      actionLabel={navigation.canGoBack() ? 'Go back' : undefined}
      onAction={() => navigation.goBack()}
    />
  );
};

export default AccessErrorState;
