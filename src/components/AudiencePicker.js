import {getErrorMessage} from '../api/errorMessages';
import {useGroups} from '../hooks/useGroups';
import {AUDIENCE_LABELS} from '../utils/audience';
import AppText from './AppText';
import ChipGroup from './ChipGroup';
import Field from './Field';
import Notice from './Notice';
import SegmentedControl from './SegmentedControl';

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

/** value and onChange use {audience, groupIds}. */
const AudiencePicker = ({
  label = 'Who can see this',
  audiences = Object.keys(AUDIENCE_LABELS),
  value,
  onChange,
  error,
}) => (
  <Field label={label} error={error}>
    <SegmentedControl
      label={label}
      options={audiences.map(audience => ({
        value: audience,
        label: AUDIENCE_LABELS[audience],
      }))}
      value={value.audience}
      onChange={audience => onChange({...value, audience})}
    />
    {value.audience === 'public' && (
      <AppText variant="caption">
        Anyone with the app, even without signing in.
      </AppText>
    )}
    {value.audience === 'groups' && (
      <GroupChips
        groupIds={value.groupIds}
        onChange={groupIds => onChange({...value, groupIds})}
      />
    )}
  </Field>
);

export default AudiencePicker;
