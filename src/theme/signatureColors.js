/** The same in both themes, because the PNG is also printed on paper. */
export const SIGNATURE_COLORS = {
  background: '#FFFFFF',
  stroke: '#0B2A5B',
  baseline: '#9AA3AF',
};
