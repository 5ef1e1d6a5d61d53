import {StyleSheet} from 'react-native';
import {useStyles, useTheme} from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export const FLOATING_BUTTON_SIZE = 56;

/** At large text sizes only the icon shows, so that it covers little content. */
const FloatingButton = ({label, onPress, icon = 'plus'}) => {
  const {isLargeText} = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="onPrimary" />
      {!isLargeText && (
        <AppText variant="bodyStrong" color="onPrimary" style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: theme.spacing.lg,
      bottom: theme.spacing.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing.sm,
      minHeight: FLOATING_BUTTON_SIZE,
      paddingHorizontal: theme.spacing.lg,
      borderRadius: theme.radius.pill,
      backgroundColor: theme.colors.primary,
      boxShadow: theme.shadow,
    },
    label: {paddingRight: theme.spacing.xs},
  });

export default FloatingButton;
