import {DARK_COLORS, LIGHT_COLORS} from './colors';
import {createTypography, MAX_FONT_SCALE} from './typography';

const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
const RADIUS = {
  badge: 6,
  input: 10,
  button: 12,
  card: 14,
  sheet: 24,
  pill: 999,
};
const TOUCH_TARGET = 48;
const SHADOW = '0 4px 12px rgba(0, 0, 0, 0.28)';

// Above this font scale, side-by-side layouts stack vertically.
const LARGE_TEXT_THRESHOLD = 1.3;
// A scaled icon must still fit TOUCH_TARGET.
const MAX_ICON_SCALE = 1.4;

export const createTheme = ({
  isDark,
  textScale,
  systemFontScale,
  isReducedMotion,
}) => {
  const fontScale = Math.min(textScale * systemFontScale, MAX_FONT_SCALE);

  return {
    isDark,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    spacing: SPACING,
    radius: RADIUS,
    touchTarget: TOUCH_TARGET,
    shadow: SHADOW,
    typography: createTypography(textScale),
    textScale,
    fontScale,
    iconScale: Math.min(fontScale, MAX_ICON_SCALE),
    isLargeText: fontScale > LARGE_TEXT_THRESHOLD,
    isReducedMotion,
  };
};
