import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {verticalScale} from 'react-native-size-matters';
import {useStyles} from '../../context/ThemeContext';
import {getHighlightStyle, getInputBoxStyle} from '../../theme/commonStyles';
import {countCodePoints, formatNumber} from '../../utils/text';
import AppText from '../AppText';
import AppTextInput from './AppTextInput';
import Field from './Field';

// The counter appears once this fraction of maxLength is used.
const COUNTER_THRESHOLD = 0.8;

/**
 * maxLength counts code points and only drives the counter. TextInput's own
 * maxLength counts UTF-16 units and silently truncates pasted text.
 */
const TextField = ({
  label,
  help,
  error,
  isRequired,
  value,
  maxLength,
  multiline = false,
  editable = true,
  accessory,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const text = value ?? '';
  const length = countCodePoints(text);
  const hasCounter =
    Boolean(maxLength) && length >= maxLength * COUNTER_THRESHOLD;

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <Field label={label} help={help} error={error} isRequired={isRequired}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
          !editable && styles.readOnly,
        ]}>
        <AppTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || help}
          value={text}
          multiline={multiline}
          editable={editable}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline, style]}
          {...inputProps}
        />
        {accessory}
      </View>
      {hasCounter && (
        <AppText
          variant="caption"
          color={length > maxLength ? 'danger' : undefined}
          align="right">
          {formatNumber(length)} of {formatNumber(maxLength)}
        </AppText>
      )}
    </Field>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    box: getInputBoxStyle(theme),
    focused: getHighlightStyle(theme.colors.primary),
    invalid: getHighlightStyle(theme.colors.danger),
    readOnly: {backgroundColor: theme.colors.surfaceVariant},
    input: {paddingHorizontal: 14, paddingVertical: theme.spacing.sm},
    multiline: {
      minHeight: 112,
      // Longer text scrolls inside the field, so that it fits above the keyboard.
      maxHeight: verticalScale(190),
      paddingTop: theme.spacing.md,
      textAlignVertical: 'top',
    },
  });

export default TextField;
