import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import {getHighlightStyle, getInputBoxStyle} from '../../theme/commonStyles';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const ICONS = {
  radio: {selected: 'radiobox-marked', unselected: 'radiobox-blank'},
  checkbox: {selected: 'checkbox-marked', unselected: 'checkbox-blank-outline'},
};

const OptionRow = ({
  label,
  description,
  type = 'radio',
  isSelected = false,
  onPress,
  disabled = false,
}) => {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role={type}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.row,
        isSelected && styles.selected,
        disabled && styles.disabled,
      ]}>
      <Icon
        isScalable
        name={isSelected ? ICONS[type].selected : ICONS[type].unselected}
        color={isSelected ? 'link' : 'textSecondary'}
      />
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption">{description}</AppText>
        )}
      </View>
    </Touchable>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    row: {
      ...getInputBoxStyle(theme),
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing.md,
      padding: theme.spacing.md,
    },
    selected: {
      ...getHighlightStyle(theme.colors.primary),
      backgroundColor: theme.colors.primaryContainer,
    },
    disabled: {backgroundColor: theme.colors.surfaceVariant},
    text: {flex: 1},
  });

export default OptionRow;
