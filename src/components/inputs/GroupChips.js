import {getErrorMessage} from '../../api/errorMessages';
import {useGroups} from '../../hooks/useGroups';
import AppText from '../AppText';
import Notice from '../Notice';
import ChipGroup from './ChipGroup';

const GroupChips = ({groupIds, onChange}) => {
  const {data: groups, error, isPaused, refetch} = useGroups();

  if (groups?.length > 0) {
    return (
      <ChipGroup
        isMultiple
        label="Groups"
        options={groups.map(group => ({value: group.id, label: group.name}))}
        // A group can be deleted while it is selected in unsaved work.
        value={groupIds.filter(id => groups.some(group => group.id === id))}
        onChange={onChange}
      />
    );
  }
  if (groups) {
    return (
      <Notice message="There are no groups yet. Add one in Admin, under Users & groups." />
    );
  }
  if (isPaused) {
    return (
      <Notice
        tone="warning"
        message="The groups will load when you’re back online."
      />
    );
  }
  if (error) {
    return (
      <Notice
        tone="danger"
        message={getErrorMessage(error)}
        actionLabel="Retry"
        onAction={() => refetch()}
      />
    );
  }
  return <AppText variant="caption">Loading groups…</AppText>;
};

export default GroupChips;
