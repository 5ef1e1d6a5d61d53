import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';

/** Holds the search field or filters that stay fixed above a list. */
const Toolbar = ({children}) => {
  const styles = useStyles(createStyles);

  return <View style={styles.toolbar}>{children}</View>;
};

const createStyles = theme =>
  StyleSheet.create({
    toolbar: {
      gap: theme.spacing.sm,
      paddingHorizontal: theme.spacing.lg,
      paddingTop: theme.spacing.md,
      paddingBottom: theme.spacing.xs,
    },
  });

export default Toolbar;
