import {useController} from 'react-hook-form';
import AudiencePicker from './AudiencePicker';

const GROUP_IDS_RULES = {
  validate: (groupIds, {audience}) =>
    audience !== 'groups' || groupIds.length > 0 || 'Choose at least one group',
};

/** Binds an AudiencePicker to the form's audience and groupIds fields. */
const FormAudiencePicker = ({control, ...pickerProps}) => {
  const audience = useController({control, name: 'audience'});
  const groupIds = useController({
    control,
    name: 'groupIds',
    rules: GROUP_IDS_RULES,
  });

  const handleChange = value => {
    audience.field.onChange(value.audience);
    groupIds.field.onChange(value.groupIds);
  };

  return (
    <AudiencePicker
      value={{audience: audience.field.value, groupIds: groupIds.field.value}}
      onChange={handleChange}
      error={groupIds.fieldState.error?.message}
      {...pickerProps}
    />
  );
};

export default FormAudiencePicker;
