import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';

/** progress runs from 0 to 1; label is the accessible name. */
const ProgressBar = ({progress, label = 'Progress'}) => {
  const styles = useStyles(createStyles);
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    track: {
      height: 8,
      overflow: 'hidden',
      borderRadius: theme.radius.pill,
      backgroundColor: theme.colors.border,
    },
    fill: {height: '100%', backgroundColor: theme.colors.primary},
  });

export default ProgressBar;
