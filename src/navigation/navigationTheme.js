import {DefaultTheme} from '@react-navigation/native';

export const createNavigationTheme = ({isDark, colors}) => ({
  dark: isDark,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.emergency,
  },
});
