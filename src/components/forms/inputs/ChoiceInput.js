import {StyleSheet} from 'react-native';
import Button from '../../Button';
import OptionGroup from '../../inputs/OptionGroup';

const ChoiceInput = ({field, fieldProps, value, onChange}) => {
  const isMultiple = field.type === 'multichoice';
  const isClearable = !isMultiple && !field.required && Boolean(value);
  // The builder previews fields that it has not validated yet.
  const options = [...new Set(field.options)];

  return (
    <>
      <OptionGroup
        {...fieldProps}
        options={options.map(option => ({value: option, label: option}))}
        isMultiple={isMultiple}
        value={value}
        onChange={onChange}
      />
      {isClearable && (
        <Button
          variant="text"
          label="Clear"
          aria-label={`Clear ${field.label}`}
          onPress={() => onChange(null)}
          style={styles.clearButton}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  clearButton: {alignSelf: 'flex-end'},
});

export default ChoiceInput;
