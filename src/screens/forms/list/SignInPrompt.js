import EmptyState from '../../../components/states/EmptyState';
import {useRequireSignIn} from '../../../hooks/useRequireSignIn';

const SignInPrompt = () => {
  const requireSignIn = useRequireSignIn();

  return (
    <EmptyState
      icon="clipboard-account-outline"
      title="Sign in to see your forms"
      message="Members can fill in forms, save drafts and follow what they’ve sent."
      actionLabel="Sign in"
      onAction={() => requireSignIn()}
    />
  );
};

export default SignInPrompt;
