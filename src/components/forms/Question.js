import {memo} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard, View} from 'react-native';
import CheckboxInput from './inputs/CheckboxInput';
import ChoiceInput from './inputs/ChoiceInput';
import DateInput from './inputs/DateInput';
import FileInput from './inputs/FileInput';
import SignatureInput from './inputs/SignatureInput';
import TextAnswerInput from './inputs/TextAnswerInput';

const INPUTS_BY_TYPE = {
  text: TextAnswerInput,
  longtext: TextAnswerInput,
  number: TextAnswerInput,
  date: DateInput,
  choice: ChoiceInput,
  multichoice: ChoiceInput,
  checkbox: CheckboxInput,
  file: FileInput,
  signature: SignatureInput,
};

/** Subscribes to its own value only, so a keystroke renders one question. */
const Question = ({
  control,
  name,
  field,
  storeFile,
  registerView,
  onEditStart,
}) => {
  const {field: binding, fieldState} = useController({control, name});
  const Input = INPUTS_BY_TYPE[field.type];

  const handleChange = value => {
    binding.onChange(value);
    if (Input !== TextAnswerInput) {
      Keyboard.dismiss();
    }
  };

  return (
    <View ref={view => registerView?.(name, view)} collapsable={false}>
      <Input
        field={field}
        fieldProps={{
          label: field.label,
          help: field.helpText,
          isRequired: field.required,
          error: fieldState.error?.message,
        }}
        value={binding.value}
        onChange={handleChange}
        onBlur={binding.onBlur}
        onEditStart={onEditStart}
        storeFile={storeFile}
      />
    </View>
  );
};

export default memo(Question);
