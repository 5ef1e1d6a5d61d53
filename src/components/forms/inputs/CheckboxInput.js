import Field from '../../inputs/Field';
import OptionRow from '../../inputs/OptionRow';

const CheckboxInput = ({fieldProps, value, onChange}) => {
  const {label, help, error, isRequired} = fieldProps;

  return (
    <Field error={error}>
      <OptionRow
        type="checkbox"
        label={isRequired ? `${label}\u00A0*` : label}
        description={help}
        isSelected={value === true}
        onPress={() => onChange(value !== true)}
      />
    </Field>
  );
};

export default CheckboxInput;
