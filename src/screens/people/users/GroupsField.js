import Field from '../../../components/inputs/Field';
import GroupChips from '../../../components/inputs/GroupChips';

const GroupsField = ({value, onChange, ...fieldProps}) => (
  <Field {...fieldProps}>
    <GroupChips groupIds={value} onChange={onChange} />
  </Field>
);

export default GroupsField;
