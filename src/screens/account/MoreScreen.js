import CallOfficeRow from '../../components/lists/CallOfficeRow';
import ListRow from '../../components/lists/ListRow';
import ListSection from '../../components/lists/ListSection';
import Screen from '../../components/Screen';
import {useCommunity} from '../../hooks/useCommunity';
import {useSession} from '../../hooks/useSession';
import ApprovalPendingNotice from '../feed/ApprovalPendingNotice';
import AccountCard from './AccountCard';
import QueueBadge from './QueueBadge';
import SignOutButton from './SignOutButton';

const MENU_ENTRIES = [
  {
    routeName: 'Documents',
    title: 'Documents',
    subtitle: 'Requests to sign and your downloads',
    icon: 'file-document-outline',
    tone: 'warning',
  },
  {
    routeName: 'TicketList',
    title: 'Support',
    subtitle: 'Get help with using the app',
    icon: 'lifebuoy',
    tone: 'info',
  },
  {
    routeName: 'WaitingToSend',
    title: 'Waiting to send',
    subtitle: 'Saved while offline',
    icon: 'cloud-upload-outline',
    tone: 'teal',
    trailing: <QueueBadge />,
  },
  {
    routeName: 'Settings',
    title: 'Settings',
    subtitle: 'Notifications, text size and dark mode',
    icon: 'cog-outline',
    tone: 'neutral',
  },
];

const ADMIN_ENTRY = {
  routeName: 'AdminHome',
  title: 'Admin',
  subtitle: 'Posts, forms, documents and people',
  icon: 'shield-account-outline',
  tone: 'purple',
};

const MoreScreen = ({navigation}) => {
  const {isSignedIn, isAdmin} = useSession();
  const {data: community} = useCommunity();

  const renderEntry = ({routeName, ...rowProps}) => (
    <ListRow
      key={routeName}
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );

  return (
    <Screen title="More" subtitle={community?.name} isTab isScrollable>
      <AccountCard />
      <ApprovalPendingNotice />
      {isAdmin && <ListSection>{renderEntry(ADMIN_ENTRY)}</ListSection>}
      <ListSection>
        {MENU_ENTRIES.map(renderEntry)}
        <CallOfficeRow />
      </ListSection>
      {isSignedIn && <SignOutButton />}
    </Screen>
  );
};

export default MoreScreen;
