import {StyleSheet, View} from 'react-native';
import {moderateScale} from 'react-native-size-matters';
import {useStyles, useTheme} from '../../context/ThemeContext';
import {getToneColors} from '../../theme/tones';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';

const CIRCLE_SIZE = Math.round(moderateScale(90));

const EmptyState = ({
  icon,
  tone = 'info',
  title,
  message,
  actionLabel,
  onAction,
}) => {
  const styles = useStyles(createStyles);
  const {background} = getToneColors(useTheme(), tone);

  return (
    <View style={styles.container}>
      <View style={[styles.circle, {backgroundColor: background}]}>
        <Icon name={icon} size={CIRCLE_SIZE / 2} color={tone} />
      </View>
      <AppText role="heading" aria-level={2} variant="cardTitle" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="secondary" align="center">
          {message}
        </AppText>
      )}
      {actionLabel && (
        <Button
          variant="secondary"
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
    container: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: theme.spacing.sm,
      padding: theme.spacing.lg,
    },
    circle: {
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: theme.spacing.xs,
      borderRadius: theme.radius.pill,
    },
    action: {
      alignSelf: 'center',
      maxWidth: '100%',
      marginTop: theme.spacing.sm,
      paddingHorizontal: theme.spacing.xl,
    },
  });

export default EmptyState;
