import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import {useStyles} from '../../context/ThemeContext';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {usePersistedValue} from '../../hooks/usePersistedValue';

/** Explains the permission before the system prompt, which iOS shows only once. */
const NotificationPrompt = ({style}) => {
  const styles = useStyles(createStyles);
  const {permission, enableNotifications} = useNotificationPermission();
  const [isDismissed, setIsDismissed] = usePersistedValue(
    'isNotificationPromptDismissed',
    false,
  );

  if (permission !== 'undetermined' || isDismissed) {
    return null;
  }
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.row}>
        <IconTile icon="bell-ring" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">Get alerts on this phone</AppText>
          <AppText variant="secondary">
            Hear about emergencies and news from the band office.
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label="No thanks"
          onPress={() => setIsDismissed(true)}
        />
        <Button label="Turn on" onPress={enableNotifications} />
      </ButtonRow>
    </Card>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    card: {gap: theme.spacing.md},
    row: {
      flexDirection: theme.isLargeText ? 'column' : 'row',
      gap: theme.spacing.md,
    },
    text: {flexShrink: 1},
  });

export default NotificationPrompt;
