import AppText from '../../../components/AppText';
import ListRow from '../../../components/lists/ListRow';
import {formatClockTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {describeEvent} from './describeEvent';

const ActivityRow = ({event}) => {
  const {icon, tone, actor, predicate, details} = describeEvent(event);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={
        <>
          {actor} <AppText>{predicate}</AppText>
        </>
      }
      subtitle={joinDetails(formatClockTime(event.createdAt), details)}
    />
  );
};

export default ActivityRow;
