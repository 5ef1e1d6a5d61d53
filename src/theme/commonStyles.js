export const getCardStyle = theme => ({
  backgroundColor: theme.colors.surface,
  borderColor: theme.colors.border,
  borderRadius: theme.radius.card,
  borderWidth: 1,
});

export const getInputBoxStyle = theme => ({
  minHeight: theme.touchTarget + 2,
  backgroundColor: theme.colors.surface,
  borderColor: theme.colors.inputBorder,
  borderRadius: theme.radius.input,
  borderWidth: 1,
});

/** Thickens an input box's border without moving its content. */
export const getHighlightStyle = color => ({
  borderColor: color,
  boxShadow: `inset 0 0 0 1px ${color}`,
});

export const getScrollContentStyle = (theme, extraBottomPadding) => ({
  flexGrow: 1,
  paddingHorizontal: theme.spacing.lg,
  paddingTop: theme.spacing.md,
  paddingBottom: theme.spacing.lg + extraBottomPadding,
});
