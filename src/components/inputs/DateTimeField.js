import {startOfMinute} from 'date-fns/startOfMinute';
import {formatDateTime} from '../../utils/dates';
import PickerField from './PickerField';

const serializeInstant = date => startOfMinute(date).toISOString();

/** value and onChange use an ISO 8601 instant. */
const DateTimeField = props => (
  <PickerField
    mode="datetime"
    icon="calendar-clock"
    placeholder="Choose a date and time"
    formatValue={formatDateTime}
    serializeDate={serializeInstant}
    {...props}
  />
);

export default DateTimeField;
