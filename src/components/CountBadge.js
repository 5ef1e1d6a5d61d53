import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import AppText from './AppText';

const MAX_DISPLAYED_COUNT = 99;

const CountBadge = ({count, style}) => {
  const styles = useStyles(createStyles);

  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="badge" color="onEmergency">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      minWidth: theme.typography.badge.style.lineHeight + 4,
      paddingHorizontal: 6,
      paddingVertical: 2,
      borderRadius: theme.radius.pill,
      backgroundColor: theme.colors.emergency,
    },
  });

export default CountBadge;
