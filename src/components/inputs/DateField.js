import {formatLongDate, formatDateOnly} from '../../utils/dates';
import PickerField from './PickerField';

/** value and onChange use YYYY-MM-DD, so no time zone can shift the day. */
const DateField = props => (
  <PickerField
    mode="date"
    icon="calendar"
    placeholder="Choose a date"
    formatValue={formatLongDate}
    serializeDate={formatDateOnly}
    {...props}
  />
);

export default DateField;
