import {StyleSheet} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** An icon-only button. label is its accessible name; tone draws it on a tile. */
const IconButton = ({
  icon,
  label,
  color,
  tone,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...touchableProps}>
      {tone ? (
        <IconTile icon={icon} tone={tone} />
      ) : (
        <Icon isScalable name={icon} size={26} color={color} />
      )}
    </Touchable>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    button: {
      width: theme.touchTarget,
      height: theme.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    disabled: {opacity: 0.35},
  });

export default IconButton;
