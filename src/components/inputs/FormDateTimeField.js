import DateTimeField from './DateTimeField';
import FormField from './FormField';

const FormDateTimeField = props => (
  <FormField component={DateTimeField} {...props} />
);

export default FormDateTimeField;
