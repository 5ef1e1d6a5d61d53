import {ScrollView, StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import {getOptionState} from '../utils/selection';
import Chip from './Chip';

/** Chips that wrap or, with isScrollable, scroll on one line from edge to edge. */
const ChipGroup = ({
  options,
  value,
  onChange,
  label,
  isMultiple = false,
  isScrollable = false,
}) => {
  const styles = useStyles(createStyles);

  const renderChip = option => {
    const {isSelected, nextValue} = getOptionState({
      value,
      optionValue: option.value,
      isMultiple,
    });
    return (
      <Chip
        key={String(option.value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        label={option.label}
        icon={isMultiple && isSelected ? 'check' : option.icon}
        isSelected={isSelected}
        onPress={() => onChange(nextValue)}
      />
    );
  };

  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, isScrollable ? styles.singleLine : styles.wrapped]}>
      {options.map(renderChip)}
    </View>
  );

  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}>
      {chips}
    </ScrollView>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    chips: {flexDirection: 'row', columnGap: theme.spacing.sm},
    wrapped: {flexWrap: 'wrap'},
    singleLine: {paddingHorizontal: theme.spacing.lg},
    scrollView: {
      flexGrow: 0,
      flexShrink: 0,
      marginHorizontal: -theme.spacing.lg,
      marginVertical: -theme.spacing.xs,
    },
  });

export default ChipGroup;
