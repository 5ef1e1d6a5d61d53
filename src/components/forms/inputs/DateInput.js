import DateField from '../../inputs/DateField';

const DateInput = ({field, fieldProps, value, onChange}) => (
  <DateField
    {...fieldProps}
    isClearable={!field.required}
    value={value}
    onChange={onChange}
  />
);

export default DateInput;
