import OptionGroup from './OptionGroup';
import FormField from './FormField';

const FormOptionGroup = props => (
  <FormField component={OptionGroup} {...props} />
);

export default FormOptionGroup;
