export const MAX_FONT_SCALE = 2;

// Titles start large; at the full scale one word would not fit a 320 pt line.
const MAX_TITLE_SCALE = 1.5;
// Count badges overlap tab icons, which do not scale.
const MAX_BADGE_SCALE = 1.4;

const VARIANTS = {
  pageTitle: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '700',
    maxScale: MAX_TITLE_SCALE,
  },
  headerTitle: {
    fontSize: 19,
    lineHeight: 24,
    fontWeight: '700',
    maxScale: MAX_TITLE_SCALE,
  },
  headerSubtitle: {
    fontSize: 13,
    lineHeight: 18,
    color: 'textSecondary',
    maxScale: MAX_TITLE_SCALE,
  },
  cardTitle: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 24},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  secondary: {
    fontSize: 15,
    lineHeight: 21,
    color: 'textSecondary',
  },
  control: {fontSize: 15, lineHeight: 20, fontWeight: '500'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  caption: {
    fontSize: 13,
    lineHeight: 18,
    color: 'textSecondary',
  },
  captionStrong: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '500',
  },
  badge: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    maxScale: MAX_BADGE_SCALE,
  },
};

const scaleVariant = (
  {
    fontSize,
    lineHeight,
    fontWeight = '400',
    color = 'text',
    maxScale = MAX_FONT_SCALE,
  },
  textScale,
) => {
  const scale = Math.min(textScale, maxScale);
  return {
    color,
    style: {
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      fontWeight,
    },
    // The system applies its own font scale on top, up to this multiplier.
    maxFontSizeMultiplier: maxScale / scale,
  };
};

/** Returns every text variant, scaled by the app's text size setting. */
export const createTypography = textScale =>
  Object.fromEntries(
    Object.entries(VARIANTS).map(([name, variant]) => [
      name,
      scaleVariant(variant, textScale),
    ]),
  );
