import {isToday} from 'date-fns/isToday';
import {getErrorMessage} from '../../api/errorMessages';
import Button from '../../components/Button';
import PagedList from '../../components/lists/PagedList';
import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';
import {useTheme} from '../../context/ThemeContext';
import {useToast} from '../../context/ToastContext';
import {useCommunity} from '../../hooks/useCommunity';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '../../hooks/useNotifications';
import {parseDate} from '../../utils/dates';
import InboxRow from './InboxRow';
import NotificationPrompt from './NotificationPrompt';
import {useOpenNotification} from './useOpenNotification';

const getSectionTitle = entry =>
  isToday(parseDate(entry.createdAt)) ? 'Today' : 'Earlier';

const InboxScreen = ({navigation}) => {
  const {spacing} = useTheme();
  const {data: community} = useCommunity();
  const notificationsQuery = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();
  const showToast = useToast();

  const handleMarkAllReadPress = () =>
    markAllRead.mutate(undefined, {
      onError: error => showToast(getErrorMessage(error), {tone: 'danger'}),
    });

  return (
    <Screen
      isTab
      title="Inbox"
      subtitle={community?.name}
      query={notificationsQuery}
      actions={
        unreadCount > 0 && (
          <Button
            variant="text"
            label="Mark all read"
            isLoading={markAllRead.isPending}
            onPress={handleMarkAllReadPress}
          />
        )
      }>
      <PagedList
        isGrouped
        query={notificationsQuery}
        ListHeaderComponent={
          <NotificationPrompt style={{marginBottom: spacing.md}} />
        }
        getSectionTitle={getSectionTitle}
        renderItem={({item}) => (
          <InboxRow entry={item} onPress={openNotification} />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            message="Alerts, new posts and replies from the band office will appear here."
            actionLabel="Go to the feed"
            onAction={() => navigation.navigate('Feed')}
          />
        }
      />
    </Screen>
  );
};

export default InboxScreen;
