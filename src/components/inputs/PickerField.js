import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useStyles, useTheme} from '../../context/ThemeContext';
import {getHighlightStyle, getInputBoxStyle} from '../../theme/commonStyles';
import {parseDate} from '../../utils/dates';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import Field from './Field';

/** The box and system picker that DateField and DateTimeField share. */
const PickerField = ({
  mode,
  icon,
  formatValue,
  serializeDate,
  value,
  onChange,
  placeholder,
  minimumDate,
  isClearable = false,
  disabled = false,
  ...fieldProps
}) => {
  const {DateTimePicker} = useServices().views;
  const {isDark} = useTheme();
  const styles = useStyles(createStyles);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // A new Date on each render would reset the open picker's selection.
  const [initialDate, setInitialDate] = useState(() => new Date());
  const text = value ? formatValue(value) : placeholder;
  const hasClearButton = isClearable && Boolean(value) && !disabled;

  const handleOpen = () => {
    Keyboard.dismiss();
    setInitialDate(
      value
        ? parseDate(value)
        : new Date(Math.max(Date.now(), minimumDate ?? 0)),
    );
    setIsPickerVisible(true);
  };

  const handleConfirm = date => {
    setIsPickerVisible(false);
    onChange(serializeDate(date));
  };

  return (
    <Field {...fieldProps}>
      <View
        style={[
          styles.box,
          fieldProps.error && styles.invalid,
          disabled && styles.disabled,
        ]}>
        <Touchable
          aria-label={fieldProps.label}
          accessibilityValue={{text}}
          accessibilityHint={fieldProps.error || fieldProps.help}
          disabled={disabled}
          onPress={handleOpen}
          style={styles.button}>
          <AppText color={value ? 'text' : 'textSecondary'} style={styles.text}>
            {text}
          </AppText>
          {!hasClearButton && <Icon name={icon} color="textSecondary" />}
        </Touchable>
        {hasClearButton && (
          <IconButton
            icon="close"
            label={`Clear ${fieldProps.label}`}
            color="textSecondary"
            onPress={() => onChange(null)}
          />
        )}
        <DateTimePicker
          isVisible={isPickerVisible}
          mode={mode}
          label={fieldProps.label}
          value={initialDate}
          minimumDate={minimumDate}
          isDark={isDark}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerVisible(false)}
        />
      </View>
    </Field>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    box: {
      ...getInputBoxStyle(theme),
      flexDirection: 'row',
      alignItems: 'center',
    },
    invalid: getHighlightStyle(theme.colors.danger),
    disabled: {backgroundColor: theme.colors.surfaceVariant},
    button: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing.sm,
      paddingHorizontal: 14,
      paddingVertical: theme.spacing.md,
    },
    text: {flex: 1},
  });

export default PickerField;
