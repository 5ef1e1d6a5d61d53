import {useWatch} from 'react-hook-form';
import FormDateTimeField from '../../components/inputs/FormDateTimeField';
import FormTextField from '../../components/inputs/FormTextField';
import {parseDate} from '../../utils/dates';
import {
  EVENT_END_RULES,
  EVENT_START_RULES,
  MAX_LOCATION_LENGTH,
} from './postRules';

const EventFields = ({control}) => {
  const eventStart = useWatch({control, name: 'eventStart'});

  return (
    <>
      <FormDateTimeField
        control={control}
        name="eventStart"
        label="Starts"
        rules={EVENT_START_RULES}
      />
      <FormDateTimeField
        control={control}
        name="eventEnd"
        label="Ends (optional)"
        rules={EVENT_END_RULES}
        minimumDate={eventStart ? parseDate(eventStart) : undefined}
        isClearable
      />
      <FormTextField
        control={control}
        name="eventLocation"
        label="Location (optional)"
        maxLength={MAX_LOCATION_LENGTH}
      />
    </>
  );
};

export default EventFields;
