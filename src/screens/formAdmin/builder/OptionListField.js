import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Field from '../../../components/inputs/Field';
import TextField from '../../../components/inputs/TextField';
import {MAX_OPTION_COUNT, MAX_OPTION_LENGTH} from './fieldRules';
import {BLANK_OPTION} from './questionValues';

/** Edits a list of {label, previousLabel}. */
const OptionListField = ({value: options, onChange, error}) => {
  const [addedIndex, setAddedIndex] = useState(null);

  const handleAdd = () => {
    setAddedIndex(options.length);
    onChange([...options, BLANK_OPTION]);
  };

  const handleRename = (index, label) =>
    onChange(
      options.map((option, optionIndex) =>
        optionIndex === index ? {...option, label} : option,
      ),
    );

  const handleRemove = index =>
    onChange(options.filter((_, optionIndex) => optionIndex !== index));

  const renderOption = (option, index) => (
    <View key={index} style={styles.row}>
      <View style={styles.input}>
        <TextField
          aria-label={`Option ${index + 1}`}
          placeholder={`Option ${index + 1}`}
          value={option.label}
          maxLength={MAX_OPTION_LENGTH}
          autoFocus={index === addedIndex}
          onChangeText={label => handleRename(index, label)}
        />
      </View>
      <IconButton
        icon="close"
        label={`Remove option ${index + 1}`}
        color="textSecondary"
        disabled={options.length === 1}
        onPress={() => handleRemove(index)}
      />
    </View>
  );

  return (
    <Field label="Options" error={error} isRequired>
      {options.map(renderOption)}
      <Button
        variant="secondary"
        icon="plus"
        label="Add option"
        disabled={options.length >= MAX_OPTION_COUNT}
        onPress={handleAdd}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  input: {flex: 1},
});

export default OptionListField;
