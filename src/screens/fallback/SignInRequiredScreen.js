import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';
import {useCommunity} from '../../hooks/useCommunity';
import {useRequireSignIn} from '../../hooks/useRequireSignIn';

const SignInRequiredScreen = ({
  title = 'Riverpost',
  message = 'This part of Riverpost is tied to your account. All you need is your email.',
  isTab,
}) => {
  const {data: community} = useCommunity();
  const requireSignIn = useRequireSignIn();

  return (
    <Screen
      title={title}
      subtitle={isTab && community?.name}
      isTab={isTab}
      isScrollable>
      <EmptyState
        icon="account-circle-outline"
        title="Sign in to continue"
        message={message}
        actionLabel="Sign in"
        onAction={() => requireSignIn()}
      />
    </Screen>
  );
};

export default SignInRequiredScreen;
