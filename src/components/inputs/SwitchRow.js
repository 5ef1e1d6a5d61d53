import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import ListRow from '../lists/ListRow';

/**
 * The whole row is the switch, which gives it a full-size touch target. The
 * track is only drawn: a native Switch here would be a nested control.
 */
const SwitchRow = ({value, onValueChange, disabled = false, ...rowProps}) => {
  const styles = useStyles(createStyles);

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={Boolean(value)}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      hasChevron={false}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            disabled && styles.disabled,
          ]}>
          <View style={styles.thumb} />
        </View>
      }
      {...rowProps}
    />
  );
};

const createStyles = theme =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      borderRadius: theme.radius.pill,
      backgroundColor: theme.colors.inputBorder,
    },
    trackOn: {alignItems: 'flex-end', backgroundColor: theme.colors.primary},
    thumb: {
      width: 24,
      height: 24,
      borderRadius: theme.radius.pill,
      backgroundColor: theme.colors.onPrimary,
    },
    disabled: {opacity: 0.4},
  });

export default SwitchRow;
