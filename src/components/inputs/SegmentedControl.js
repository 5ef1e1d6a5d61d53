import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import AppText from '../AppText';
import Touchable from '../Touchable';

const SegmentedControl = ({options, value, onChange, label}) => {
  const styles = useStyles(createStyles);

  const renderSegment = option => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="tab"
        aria-selected={isSelected}
        onPress={() => onChange(option.value)}
        style={styles.target}>
        <View style={[styles.segment, isSelected && styles.selected]}>
          <AppText
            variant="control"
            color={isSelected ? 'link' : 'text'}
            align="center">
            {option.label}
          </AppText>
        </View>
      </Touchable>
    );
  };

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(renderSegment)}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: theme.radius.button,
      backgroundColor: theme.colors.border,
    },
    target: {
      flexGrow: 1,
      maxWidth: '100%',
      minHeight: theme.touchTarget,
      padding: 3,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: theme.spacing.sm,
      borderRadius: theme.radius.input,
    },
    selected: {backgroundColor: theme.colors.surface},
  });

export default SegmentedControl;
