import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useStyles, useTheme} from '../../context/ThemeContext';
import {formatDeadline} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

/** The red banner of an active emergency. Every prop is optional. */
const EmergencyBanner = ({title, expiresAt, onPress}) => {
  const {isLargeText} = useTheme();
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.banner}>
      <Icon name="alert" size={30} color="onEmergency" />
      <View style={styles.text}>
        <AppText
          variant={title ? 'captionStrong' : 'bodyStrong'}
          color="onEmergency">
          {joinDetails(
            'EMERGENCY',
            expiresAt && `until ${formatDeadline(expiresAt)}`,
          )}
        </AppText>
        {title && (
          <AppText variant="cardTitle" color="onEmergency">
            {title}
          </AppText>
        )}
      </View>
      {onPress && !isLargeText && (
        <Icon name="chevron-right" color="onEmergency" />
      )}
    </Container>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    banner: {
      flexDirection: theme.isLargeText ? 'column' : 'row',
      alignItems: theme.isLargeText ? 'stretch' : 'center',
      columnGap: theme.spacing.md,
      padding: theme.spacing.md,
      paddingLeft: theme.spacing.lg,
      borderRadius: theme.radius.card,
      backgroundColor: theme.colors.emergency,
    },
    text: {flexGrow: 1, flexShrink: 1, gap: 2},
  });

export default EmergencyBanner;
