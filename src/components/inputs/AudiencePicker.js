import {AUDIENCE_LABELS} from '../../utils/audience';
import AppText from '../AppText';
import Field from './Field';
import GroupChips from './GroupChips';
import SegmentedControl from './SegmentedControl';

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
