import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import Divider from '../Divider';

/** One row of a virtualized list, drawn so that consecutive rows form a card. */
const GroupedRow = ({isFirst, isLast, children}) => {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    row: {
      backgroundColor: theme.colors.surface,
      borderColor: theme.colors.border,
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: theme.radius.card,
      borderTopRightRadius: theme.radius.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: theme.radius.card,
      borderBottomRightRadius: theme.radius.card,
    },
  });

export default GroupedRow;
