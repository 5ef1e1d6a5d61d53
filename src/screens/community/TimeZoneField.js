import {useState} from 'react';
import Field from '../../components/inputs/Field';
import OptionGroup from '../../components/inputs/OptionGroup';
import ListRow from '../../components/lists/ListRow';
import ListSection from '../../components/lists/ListSection';
import Sheet from '../../components/modals/Sheet';
import {listTimeZoneOptions} from './timeZones';

const TimeZoneField = ({value, onChange, error}) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [options] = useState(() => listTimeZoneOptions(value));
  const {label} = options.find(option => option.value === value);

  const handleChange = timeZone => {
    onChange(timeZone);
    setIsSheetVisible(false);
  };

  return (
    <Field
      label="Time zone"
      help="Closing dates and due dates end at midnight here."
      error={error}>
      <ListSection>
        <ListRow
          title={label}
          aria-label={`Time zone: ${label}`}
          icon="earth"
          tone="teal"
          onPress={() => setIsSheetVisible(true)}
        />
      </ListSection>
      <Sheet
        isVisible={isSheetVisible}
        title="Time zone"
        onClose={() => setIsSheetVisible(false)}>
        <OptionGroup
          label="Where is your community?"
          options={options}
          value={value}
          onChange={handleChange}
        />
      </Sheet>
    </Field>
  );
};

export default TimeZoneField;
