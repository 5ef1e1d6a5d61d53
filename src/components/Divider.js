import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';

const Divider = ({isInset = false, style}) => {
  const styles = useStyles(createStyles);

  return <View style={[styles.divider, isInset && styles.inset, style]} />;
};

const createStyles = theme =>
  StyleSheet.create({
    divider: {height: 1, backgroundColor: theme.colors.border},
    inset: {marginHorizontal: theme.spacing.lg},
  });

export default Divider;
