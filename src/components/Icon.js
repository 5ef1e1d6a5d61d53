import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '../context/ThemeContext';

/**
 * A decorative icon, hidden from screen readers. color is a token name. With
 * isScalable, size grows with the text size.
 */
const Icon = ({name, size = 24, color = 'text', isScalable = false, style}) => {
  const {colors, iconScale} = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={isScalable ? Math.round(size * iconScale) : size}
      color={colors[color]}
      style={style}
    />
  );
};

export default Icon;
