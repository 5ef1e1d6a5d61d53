import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {getCardStyle} from '../../theme/commonStyles';
import {getNotificationIcon} from './notificationIcons';

export const BANNER_DURATION_MS = 8_000;

/** A push shown over the current screen. An emergency stays until dismissed. */
const PushBanner = ({push, onPress, onDismiss}) => {
  const styles = useStyles(createStyles);
  const {top, left, right} = useSafeAreaInsets();
  const {icon, tone} = getNotificationIcon(push.kind);
  // An all-clear is delivered as an emergency, but must not look like one.
  const isActiveEmergency = push.isEmergency && tone === 'danger';
  const color = isActiveEmergency ? 'onEmergency' : undefined;
  const description = `${push.title}. ${push.body}`;
  useAnnouncement(description);

  useEffect(() => {
    if (push.isEmergency) {
      return undefined;
    }
    const timerId = setTimeout(onDismiss, BANNER_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [push, onDismiss]);

  return (
    <View
      role="status"
      style={[
        styles.banner,
        isActiveEmergency && styles.emergency,
        {top, left, right},
      ]}>
      <Touchable
        aria-label={`Open notification: ${description}`}
        onPress={onPress}
        style={styles.content}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={color} numberOfLines={3}>
            {push.title}
          </AppText>
          <AppText variant="secondary" color={color} numberOfLines={2}>
            {push.body}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss notification"
        color={color}
        onPress={onDismiss}
      />
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    banner: {
      ...getCardStyle(theme),
      position: 'absolute',
      flexDirection: 'row',
      alignItems: 'center',
      margin: theme.spacing.sm,
      boxShadow: theme.shadow,
    },
    emergency: {
      backgroundColor: theme.colors.emergency,
      borderColor: theme.colors.emergency,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing.md,
      paddingLeft: theme.spacing.md,
      paddingVertical: theme.spacing.md,
    },
    text: {flex: 1},
  });

export default PushBanner;
