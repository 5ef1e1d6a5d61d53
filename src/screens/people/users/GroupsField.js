import Field from '../../../components/Field';
import GroupChips from '../../../components/GroupChips';

const GroupsField = ({value, onChange, ...fieldProps}) => (
  <Field {...fieldProps}>
    <GroupChips groupIds={value} onChange={onChange} />
  </Field>
);

export default GroupsField;
