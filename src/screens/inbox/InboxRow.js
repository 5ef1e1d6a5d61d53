import ListRow from '../../components/lists/ListRow';
import NewBadge from '../../components/NewBadge';
import {formatTimeOrDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {getNotificationIcon} from './notificationIcons';

const InboxRow = ({entry, onPress}) => {
  const isUnread = !entry.readAt;

  return (
    <ListRow
      {...getNotificationIcon(entry.kind)}
      title={entry.title}
      subtitle={joinDetails(entry.body, formatTimeOrDate(entry.createdAt))}
      trailing={isUnread && <NewBadge />}
      hasChevron={!isUnread}
      onPress={() => onPress(entry)}
    />
  );
};

export default InboxRow;
