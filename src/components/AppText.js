import {Text} from 'react-native';
import {useTheme} from '../context/ThemeContext';

/** Text that follows the theme and the text size setting. color is a token name. */
const AppText = ({variant = 'body', color, align, style, ...textProps}) => {
  const {colors, typography} = useTheme();
  const textVariant = typography[variant];

  return (
    <Text
      maxFontSizeMultiplier={textVariant.maxFontSizeMultiplier}
      style={[
        textVariant.style,
        {color: colors[color ?? textVariant.color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
