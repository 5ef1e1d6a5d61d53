import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {getOptionState} from '../../utils/selection';
import Field from './Field';
import OptionRow from './OptionRow';

/** Radio rows or, with isMultiple, checkbox rows whose value is an array. */
const OptionGroup = ({
  options,
  value,
  onChange,
  isMultiple = false,
  disabled,
  ...fieldProps
}) => {
  const {spacing} = useTheme();

  const renderOption = option => {
    const {isSelected, nextValue} = getOptionState({
      value,
      optionValue: option.value,
      isMultiple,
    });
    return (
      <OptionRow
        key={String(option.value)}
        type={isMultiple ? 'checkbox' : 'radio'}
        label={option.label}
        description={option.description}
        isSelected={isSelected}
        disabled={disabled}
        onPress={() => onChange(nextValue)}
      />
    );
  };

  return (
    <Field {...fieldProps}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={fieldProps.label}
        style={{gap: spacing.sm}}>
        {options.map(renderOption)}
      </View>
    </Field>
  );
};

export default OptionGroup;
