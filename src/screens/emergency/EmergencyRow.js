import Badge from '../../components/Badge';
import ListRow from '../../components/lists/ListRow';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {formatCount} from '../../utils/text';
import {getEmergencyState} from './emergencyState';

/** `emergency` is an EmergencySummary. */
const EmergencyRow = ({emergency, onPress}) => {
  const now = useCurrentTime([emergency.expiresAt]);
  const {icon, tone, label} = getEmergencyState(emergency, now);
  const {needHelpCount} = emergency;

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={emergency.title}
      subtitle={label}
      trailing={
        needHelpCount > 0 && (
          <Badge
            tone="danger"
            label={formatCount(needHelpCount, 'needs help', 'need help')}
          />
        )
      }
      onPress={onPress}
    />
  );
};

export default EmergencyRow;
