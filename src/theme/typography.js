export const MAX_FONT_SCALE = 2;

// Titles start large; at the full scale one word would not fit a 320 pt line.
const MAX_TITLE_SCALE = 1.5;
// Count badges overlap icons, which do not scale.
const MAX_BADGE_SCALE = 1.4;

export const FONT_SIZE = {
  badge: 12,
  caption: 13,
  label: 14,
  secondary: 15,
  body: 16,
  cardTitle: 18,
  headerTitle: 19,
  pageTitle: 24,
};

const VARIANTS = {
  pageTitle: {
    fontSize: FONT_SIZE.pageTitle,
    lineHeight: 30,
    fontWeight: '700',
    maxScale: MAX_TITLE_SCALE,
  },
  headerTitle: {
    fontSize: FONT_SIZE.headerTitle,
    lineHeight: 24,
    fontWeight: '700',
    maxScale: MAX_TITLE_SCALE,
  },
  headerSubtitle: {
    fontSize: FONT_SIZE.caption,
    lineHeight: 18,
    color: 'textSecondary',
    maxScale: MAX_TITLE_SCALE,
  },
  cardTitle: {fontSize: FONT_SIZE.cardTitle, lineHeight: 24, fontWeight: '700'},
  body: {fontSize: FONT_SIZE.body, lineHeight: 24},
  bodyStrong: {fontSize: FONT_SIZE.body, lineHeight: 22, fontWeight: '500'},
  secondary: {
    fontSize: FONT_SIZE.secondary,
    lineHeight: 21,
    color: 'textSecondary',
  },
  control: {fontSize: FONT_SIZE.secondary, lineHeight: 20, fontWeight: '500'},
  label: {fontSize: FONT_SIZE.label, lineHeight: 20, fontWeight: '500'},
  caption: {
    fontSize: FONT_SIZE.caption,
    lineHeight: 18,
    color: 'textSecondary',
  },
  captionStrong: {
    fontSize: FONT_SIZE.caption,
    lineHeight: 18,
    fontWeight: '500',
  },
  badge: {
    fontSize: FONT_SIZE.badge,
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
