import {useController} from 'react-hook-form';
import SwitchRow from './SwitchRow';

const FormSwitchRow = ({control, name, rules, ...rowProps}) => {
  const {field} = useController({control, name, rules});

  return (
    <SwitchRow
      value={field.value}
      onValueChange={field.onChange}
      {...rowProps}
    />
  );
};

export default FormSwitchRow;
