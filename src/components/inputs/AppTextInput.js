import {StyleSheet, TextInput} from 'react-native';
import {useStyles, useTheme} from '../../context/ThemeContext';

/** A borderless TextInput that follows the theme and the text size setting. */
const AppTextInput = ({style, ...inputProps}) => {
  const {colors, isDark, typography} = useTheme();
  const styles = useStyles(createStyles);

  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={typography.body.maxFontSizeMultiplier}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
};

const createStyles = theme =>
  StyleSheet.create({
    input: {
      minHeight: theme.touchTarget,
      color: theme.colors.text,
      fontSize: theme.typography.body.style.fontSize,
      // The surrounding box shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });

export default AppTextInput;
