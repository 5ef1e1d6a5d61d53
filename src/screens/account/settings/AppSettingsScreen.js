import Screen from '../../../components/Screen';
import {useSession} from '../../../hooks/useSession';
import NotificationSettings from '../../inbox/NotificationSettings';
import PrivacySection from '../../privacy/PrivacySection';
import AccountCard from '../AccountCard';
import SignOutButton from '../SignOutButton';
import AboutSection from './AboutSection';
import DisplaySection from './DisplaySection';
import ProfileSection from './ProfileSection';

const AppSettingsScreen = () => {
  const {user, isSignedIn} = useSession();

  return (
    <Screen title="Settings" isScrollable>
      {/* First, so that the text size buttons do not move as the text grows. */}
      <DisplaySection />
      {isSignedIn ? <ProfileSection user={user} /> : <AccountCard />}
      <NotificationSettings />
      {isSignedIn && <PrivacySection user={user} />}
      <AboutSection />
      {isSignedIn && <SignOutButton />}
    </Screen>
  );
};

export default AppSettingsScreen;
