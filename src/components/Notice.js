import {StyleSheet, View} from 'react-native';
import {useStyles, useTheme} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {getToneColors, getToneIcon} from '../theme/tones';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** A tinted message. Screen readers announce it when tone is danger. */
const Notice = ({
  tone = 'info',
  icon = getToneIcon(tone),
  title,
  message,
  actionLabel,
  onAction,
}) => {
  const styles = useStyles(createStyles);
  const {background} = getToneColors(useTheme(), tone);
  const isError = tone === 'danger';
  useAnnouncement(isError && (typeof message === 'string' ? message : title));

  return (
    <View style={[styles.notice, {backgroundColor: background}]}>
      <View accessible role={isError ? 'alert' : undefined} style={styles.row}>
        <Icon isScalable name={icon} color={tone} />
        <View style={styles.text}>
          {Boolean(title) && (
            <AppText variant="bodyStrong" color={tone}>
              {title}
            </AppText>
          )}
          {Boolean(message) && (
            <AppText variant="secondary" color={tone}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {actionLabel && (
        <Button
          variant="text"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    notice: {
      gap: theme.spacing.md,
      padding: theme.spacing.md,
      borderRadius: theme.radius.button,
    },
    row: {flexDirection: 'row', gap: theme.spacing.md},
    text: {flex: 1, justifyContent: 'center', gap: 2},
    action: {backgroundColor: theme.colors.surface},
  });

export default Notice;
