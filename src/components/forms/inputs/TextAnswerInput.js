import {Platform} from 'react-native';
import {getMaxLength} from '../../../forms/answerValidation';
import TextField from '../../inputs/TextField';

// The decimal pad of iOS has no minus sign and no return key.
const NUMBER_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const getTypeProps = field =>
  field.type === 'number'
    ? {keyboardType: NUMBER_KEYBOARD_TYPE, autoCorrect: false}
    : {maxLength: getMaxLength(field), multiline: field.type === 'longtext'};

const TextAnswerInput = ({field, fieldProps, value, onChange, onBlur}) => (
  <TextField
    {...fieldProps}
    {...getTypeProps(field)}
    // Autofill would offer one member's answers to the next on a shared phone.
    autoComplete="off"
    value={value}
    onChangeText={onChange}
    onBlur={onBlur}
  />
);

export default TextAnswerInput;
