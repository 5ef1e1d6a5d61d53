import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import AppText from '../AppText';

/** A row of a ListSection that shows a read-only value below its label. */
const DetailRow = ({label, children}) => {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      {Boolean(label) && <AppText variant="caption">{label}</AppText>}
      {children}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    row: {
      gap: theme.spacing.xs,
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.md,
    },
  });

export default DetailRow;
