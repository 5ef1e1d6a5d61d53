import DateField from './DateField';
import FormField from './FormField';

const FormDateField = props => <FormField component={DateField} {...props} />;

export default FormDateField;
