import Screen from '../../../components/Screen';
import EmptyState from '../../../components/states/EmptyState';
import {useRequireSignIn} from '../../../hooks/useRequireSignIn';
import {useSession} from '../../../hooks/useSession';
import OfficePhoneCard from './OfficePhoneCard';
import TicketListScreen from './TicketListScreen';

/** Tickets need an account, so a visitor gets the office's phone number. */
const SupportScreen = screenProps => {
  const {isSignedIn} = useSession();
  const requireSignIn = useRequireSignIn();

  if (isSignedIn) {
    return <TicketListScreen {...screenProps} />;
  }
  return (
    <Screen title="Support" subtitle="Help with using the app" isScrollable>
      <OfficePhoneCard />
      <EmptyState
        icon="lifebuoy"
        title="Sign in to ask for help"
        message="Send the band office a question and read their answer here. If you can’t sign in, call or visit the office."
        actionLabel="Sign in"
        onAction={() => requireSignIn()}
      />
    </Screen>
  );
};

export default SupportScreen;
