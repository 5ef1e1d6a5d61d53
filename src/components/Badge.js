import {StyleSheet, View} from 'react-native';
import {useStyles, useTheme} from '../context/ThemeContext';
import {getToneColors} from '../theme/tones';
import AppText from './AppText';
import Icon from './Icon';

const ICON_SIZE = 15;

const Badge = ({label, icon, tone = 'info'}) => {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const {background} = getToneColors(theme, tone);

  return (
    // The outer row keeps the badge at its content's width inside a column.
    <View style={styles.row}>
      <View style={[styles.badge, {backgroundColor: background}]}>
        {icon && (
          <Icon name={icon} size={ICON_SIZE * theme.fontScale} color={tone} />
        )}
        <AppText variant="captionStrong" color={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%'},
    badge: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: theme.spacing.xs,
      paddingHorizontal: theme.spacing.sm,
      paddingVertical: 3,
      borderRadius: theme.radius.badge,
    },
    label: {flexShrink: 1},
  });

export default Badge;
