import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';

// Split equally between the buttons; the rest covers gaps and long labels.
const SHARED_WIDTH_PERCENT = 84;

/** Lays buttons out side by side and wraps those that do not fit. */
const ButtonRow = ({children}) => {
  const styles = useStyles(createStyles);
  const buttons = Children.toArray(children);
  const minWidth = `${SHARED_WIDTH_PERCENT / buttons.length}%`;

  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.key} style={[styles.cell, {minWidth}]}>
          {button}
        </View>
      ))}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm},
    cell: {flexGrow: 1, maxWidth: '100%'},
  });

export default ButtonRow;
