import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import AppText from './AppText';

const NewBadge = () => {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.badge}>
      <AppText variant="badge" color="onAccent">
        NEW
      </AppText>
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    badge: {
      paddingHorizontal: theme.spacing.sm,
      paddingVertical: 3,
      borderRadius: theme.radius.badge,
      backgroundColor: theme.colors.accent,
    },
  });

export default NewBadge;
