import {createContext, useContext, useMemo} from 'react';
import {StatusBar, useColorScheme, useWindowDimensions} from 'react-native';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {createTheme} from '../theme/createTheme';

const ThemeContext = createContext(null);

export const ThemeProvider = ({
  themePreference = 'system',
  textScale = 1,
  children,
}) => {
  const systemScheme = useColorScheme();
  const {fontScale: systemFontScale} = useWindowDimensions();
  const isReducedMotion = useReducedMotion();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const isDark = scheme === 'dark';

  const contextValue = useMemo(
    () => ({
      theme: createTheme({isDark, textScale, systemFontScale, isReducedMotion}),
      styleCache: new WeakMap(),
    }),
    [isDark, textScale, systemFontScale, isReducedMotion],
  );

  return (
    <ThemeContext.Provider value={contextValue}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext.Provider>
  );
};

export const useTheme = () => useContext(ThemeContext).theme;

/** Returns createStyles(theme), computed once per theme for all instances. */
export const useStyles = createStyles => {
  const {theme, styleCache} = useContext(ThemeContext);
  if (!styleCache.has(createStyles)) {
    styleCache.set(createStyles, createStyles(theme));
  }
  return styleCache.get(createStyles);
};
