import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles, useTheme} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {getToneIcon} from '../theme/tones';
import AppText from './AppText';
import Icon from './Icon';

// Clears the tab bar or a one-button footer.
const BOTTOM_OFFSET = 88;
// With large text, a footer's buttons wrap onto a second row.
const LARGE_TEXT_BOTTOM_OFFSET = 164;

const Toast = ({toast}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomOffset = useTheme().isLargeText
    ? LARGE_TEXT_BOTTOM_OFFSET
    : BOTTOM_OFFSET;
  useAnnouncement(toast?.message);

  return (
    // Stays mounted so that it has seen the keyboard open before a toast shows.
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {toast && (
        <View
          role="status"
          style={[
            styles.toast,
            toast.tone === 'danger' && styles.danger,
            {marginBottom: insets.bottom + bottomOffset},
          ]}>
          <Icon
            isScalable
            name={getToneIcon(toast.tone)}
            size={22}
            color="surface"
          />
          <AppText variant="control" color="surface" style={styles.message}>
            {toast.message}
          </AppText>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: theme.spacing.lg,
      pointerEvents: 'none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing.sm,
      maxWidth: '100%',
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.md,
      borderRadius: theme.radius.button,
      backgroundColor: theme.colors.text,
      boxShadow: theme.shadow,
    },
    danger: {backgroundColor: theme.colors.danger},
    message: {flexShrink: 1},
  });

export default Toast;
