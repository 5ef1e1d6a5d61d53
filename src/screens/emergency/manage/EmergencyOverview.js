import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useGroups} from '../../../hooks/useGroups';
import {formatAudience} from '../../../utils/audience';
import {formatDayAndTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {getEmergencyState} from '../emergencyState';

const EmergencyOverview = ({emergency}) => {
  const {data: groups} = useGroups();
  const now = useCurrentTime([emergency.expiresAt]);
  const {isActive, ...badgeProps} = getEmergencyState(emergency, now);

  return (
    <Card>
      <Badge {...badgeProps} />
      <AppText role="heading" aria-level={2} variant="cardTitle">
        {emergency.title}
      </AppText>
      {emergency.excerpt !== '' && (
        <AppText variant="secondary">{emergency.excerpt}</AppText>
      )}
      <AppText variant="caption">
        {joinDetails(
          formatAudience(emergency, groups),
          `Sent ${formatDayAndTime(emergency.publishAt, now)}`,
        )}
      </AppText>
      {!isActive && !emergency.endedAt && (
        <Notice
          tone="warning"
          message="It is no longer pinned, and nobody was told that it’s over. Extend it or end it with an all-clear."
        />
      )}
    </Card>
  );
};

export default EmergencyOverview;
