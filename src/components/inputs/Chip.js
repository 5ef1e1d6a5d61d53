import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const Chip = ({
  label,
  icon,
  isSelected = false,
  role = 'checkbox',
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon isScalable name={icon} size={18} color={color} />}
        <AppText variant="control" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    target: {
      maxWidth: '100%',
      minWidth: theme.touchTarget,
      paddingVertical: theme.spacing.xs,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: theme.spacing.xs,
      minHeight: theme.touchTarget - 2 * theme.spacing.xs,
      paddingHorizontal: theme.spacing.md,
      paddingVertical: theme.spacing.xs,
      borderWidth: 1,
      borderColor: theme.colors.border,
      borderRadius: theme.radius.sheet,
      backgroundColor: theme.colors.surface,
    },
    selected: {
      borderColor: theme.colors.primary,
      backgroundColor: theme.colors.primary,
    },
    label: {flexShrink: 1},
  });

export default Chip;
