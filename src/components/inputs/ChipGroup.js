import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import {getOptionState} from '../../utils/selection';
import Chip from './Chip';
import ChipScrollView from './ChipScrollView';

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
  const [layoutsByValue, setLayoutsByValue] = useState({});

  const handleChipLayout = (option, {layout}) =>
    setLayoutsByValue(layouts => ({...layouts, [option.value]: layout}));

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
        onLayout={event => handleChipLayout(option, event.nativeEvent)}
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
    <ChipScrollView selectedLayout={layoutsByValue[value]}>
      {chips}
    </ChipScrollView>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    chips: {flexDirection: 'row', columnGap: theme.spacing.sm},
    wrapped: {flexWrap: 'wrap'},
    singleLine: {paddingHorizontal: theme.spacing.lg},
  });

export default ChipGroup;
