import Notice from '../../components/Notice';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {formatDayAndTime} from '../../utils/dates';
import {isActiveEmergency} from '../../utils/feed';
import EmergencyBanner from './EmergencyBanner';

const EmergencyStatus = ({item}) => {
  const now = useCurrentTime([item.expiresAt]);

  if (item.endedAt) {
    return (
      <Notice
        tone="success"
        title="All clear"
        message={`This emergency ended ${formatDayAndTime(item.endedAt, now)}`}
      />
    );
  }
  // An unpublished item in Compose's preview may have no expiry yet.
  if (!item.expiresAt || isActiveEmergency(item, now)) {
    return <EmergencyBanner expiresAt={item.expiresAt} />;
  }
  return (
    <Notice
      tone="neutral"
      icon="alert-outline"
      message={`This alert ended ${formatDayAndTime(item.expiresAt, now)}`}
    />
  );
};

export default EmergencyStatus;
