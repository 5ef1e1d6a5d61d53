import {ActivityIndicator, StyleSheet} from 'react-native';
import {useStyles, useTheme} from '../context/ThemeContext';
import {useAsyncPress} from '../hooks/useAsyncPress';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'primaryContainer', foreground: 'link'},
  danger: {background: 'dangerContainer', foreground: 'danger'},
  destructive: {background: 'emergency', foreground: 'onEmergency'},
  text: {foreground: 'link'},
};

const getColorNames = (variant, disabled) => {
  const colorNames = VARIANT_COLORS[variant];
  return disabled
    ? {
        background: colorNames.background && 'surfaceVariant',
        foreground: 'textSecondary',
      }
    : colorNames;
};

/** Shows progress and ignores presses while isLoading or onPress's promise is pending. */
const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {isPending, handlePress} = useAsyncPress(onPress);
  const isBusy = isLoading || isPending;
  const {background, foreground} = getColorNames(variant, disabled);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      style={[styles.button, {backgroundColor: colors[background]}, style]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && (
        <Icon isScalable name={icon} size={20} color={foreground} />
      )}
      <AppText
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: theme.spacing.sm,
      minHeight: theme.touchTarget + 2,
      minWidth: theme.touchTarget,
      paddingHorizontal: theme.spacing.md,
      paddingVertical: theme.spacing.sm,
      borderRadius: theme.radius.button,
    },
    label: {flexShrink: 1},
  });

export default Button;
