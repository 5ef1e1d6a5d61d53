export const TONES = [
  'info',
  'success',
  'warning',
  'danger',
  'purple',
  'teal',
  'neutral',
];

/** Returns the text color and the tinted background of one of TONES. */
export const getToneColors = (theme, tone) => ({
  foreground: theme.colors[tone],
  background: theme.colors[`${tone}Container`],
});

const TONE_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export const getToneIcon = tone => TONE_ICONS[tone] ?? 'information-outline';
